export { JobsHome as default } from '@/features/jobs/jobs-home';
