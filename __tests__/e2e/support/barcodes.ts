import {readFileSync, writeFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {prepareZXingModule, readBarcodes, writeBarcode} from 'zxing-wasm/full';

// By default zxing-wasm fetches its binary from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/full/zxing_full.wasm'),
    ),
  },
});

/** Decodes the Code 128 barcode in a screenshot of the viewport. */
export async function decodeScreenshot(page: Page) {
  const [barcode] = await readBarcodes(await page.screenshot(), {
    formats: ['Code128'],
  });
  return barcode?.text;
}

/** Writes a one-frame Y4M video of a barcode, for Chromium's fake camera. */
export async function writeBarcodeVideo(path: string, text: string, format) {
  const width = 640;
  const height = 480;
  const moduleWidth = 2;
  const {symbol} = await writeBarcode(text, {format});
  const left = Math.floor((width - symbol.width * moduleWidth) / 2);

  const luma = Buffer.alloc(width * height, 255);
  for (let y = 160; y < 320; y++) {
    for (let x = 0; x < symbol.width * moduleWidth; x++) {
      luma[y * width + left + x] = symbol.data[Math.floor(x / moduleWidth)];
    }
  }
  const chroma = Buffer.alloc((width * height) / 2, 128);
  const header = Buffer.from(
    `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
  );
  writeFileSync(path, Buffer.concat([header, luma, chroma]));
}
