/** Workers inherit the environment of the global setup. */
export function setPreviewUrl(parallelIndex: number, url: string) {
  process.env[`E2E_PREVIEW_URL_${parallelIndex}`] = url;
}

export function getPreviewUrl(parallelIndex: number) {
  return process.env.E2E_PREVIEW_URL || process.env[`E2E_PREVIEW_URL_${parallelIndex}`];
}
