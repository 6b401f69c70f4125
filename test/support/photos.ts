import sharp from 'sharp';

export const samplePhoto = () =>
  sharp({ create: { width: 300, height: 400, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
