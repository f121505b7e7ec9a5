// The worker keeps a copy of the app's own files. Browsers offer it only over HTTPS and on loopback.
addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js').catch(console.warn));
