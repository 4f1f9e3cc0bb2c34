const TRAY_STYLE = `position: fixed; top: 8px; left: 72px; right: 72px; z-index: 9999;
  max-width: 360px; margin: auto; display: grid; gap: 8px`;
const BANNER_STYLE = `display: flex; border-radius: 16px; background: #1e293b;
  box-shadow: 0 8px 24px #0006`;
const BUTTON_STYLE = `min-width: 44px; padding: 12px; border: 0; background: none; color: white;
  font: 14px/20px system-ui; cursor: pointer; overflow-wrap: anywhere;`;

function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

const tray = element('aside', { ariaLabel: 'Device alerts', style: TRAY_STYLE });

/** Shows an alert over the page, as a phone would, until it is tapped or swept away. */
export function showBanner({ title, body }, onTap) {
  const banner = element(
    'div',
    { style: BANNER_STYLE, onclick: () => banner.remove() },
    element(
      'button',
      { style: `${BUTTON_STYLE} flex: 1; display: grid; text-align: left`, onclick: onTap },
      element('strong', {}, title),
      body,
    ),
    element('button', { style: BUTTON_STYLE, ariaLabel: 'Sweep away' }, '✕'),
  );
  tray.append(banner);
  document.body.append(tray);
}

export const clearBanners = () => tray.replaceChildren();
