import sharp, { type Sharp } from 'sharp';

export function picture(width = 40, height = 20, background = 'green'): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}
