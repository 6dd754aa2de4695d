export function getAppWindow(): Window | null | undefined {
  return document.querySelector('iframe')?.contentWindow;
}
