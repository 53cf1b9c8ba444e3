import jsQR from 'jsqr';
import {PNG} from 'pngjs';

export const getQrCode = app => app.getByRole('img', 'Ticket QR code');

/** Decodes the e-ticket's QR code from its rendered pixels. */
export async function decodeQrCode(app) {
  const {data, width, height} = PNG.sync.read(
    await getQrCode(app).screenshot(),
  );
  return jsQR(new Uint8ClampedArray(data), width, height);
}
