import sharp from 'sharp';

const GAP = 16;

/** Lays `images` out in rows of `columnCount`, each in a cell of its column's width. */
export async function composeImages(images: Buffer[], columnCount: number, background: string) {
  const sizes = await Promise.all(images.map((image) => sharp(image).metadata()));
  const rowHeight = Math.max(...sizes.map(({ height }) => height)) + GAP;
  const getColumnLeft = (columnIndex: number) =>
    sizes.slice(0, columnIndex).reduce((left, { width }) => left + width + GAP, GAP);
  const canvas = sharp({
    create: {
      width: getColumnLeft(columnCount),
      height: Math.ceil(images.length / columnCount) * rowHeight + GAP,
      channels: 4,
      background,
    },
  });
  return canvas.composite(
    images.map((input, index) => ({
      input,
      left: getColumnLeft(index % columnCount),
      top: Math.floor(index / columnCount) * rowHeight + GAP,
    })),
  );
}

export function resizeImage(image: Buffer, size: { width?: number; height?: number }) {
  return sharp(image)
    .resize({ ...size, withoutEnlargement: true })
    .toBuffer();
}
