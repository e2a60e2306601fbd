/** Served by dev/node/pdfEndpoint.ts: a web page cannot print itself to a PDF file. */
export const PDF_ENDPOINT_PATH = '/__render/pdf';
