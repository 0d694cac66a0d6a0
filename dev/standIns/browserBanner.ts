/** Stands in for system UI, such as a notification or the share sheet. */

const BANNER_TIMEOUT_MS = 6000;
const BANNER_STYLE = `position: fixed; z-index: 10000; top: 8px; left: 64px; right: 64px; padding: 12px; border: 0;
  border-radius: 16px; background: #f3f4f8; color: #08090e; font: 13px system-ui; overflow-wrap: anywhere`;

export function showBanner(text: string, onClick?: () => void): void {
  const banner = document.createElement('button');
  banner.textContent = text;
  banner.dataset.testid = 'system-banner';
  banner.style.cssText = BANNER_STYLE;
  banner.addEventListener('click', () => {
    banner.remove();
    onClick?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_TIMEOUT_MS);
}
