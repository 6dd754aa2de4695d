/** Workers inherit the environment of the global setup. */
export function setPreviewUrl(projectName: string, url: string) {
  process.env[`E2E_PREVIEW_URL_${projectName}`] = url;
}

export function getPreviewUrl(projectName: string) {
  return process.env.E2E_PREVIEW_URL || process.env[`E2E_PREVIEW_URL_${projectName}`];
}
