import type { NotificationDisplay } from './notification-display';

const CARD_STYLE =
  'position: fixed; top: 8px; left: 8px; right: 8px; z-index: 1000; display: flex; max-width: 400px; margin: auto; border-radius: 18px; background: #e8e8ec; box-shadow: 0 4px 24px #0008';
const BUTTON_STYLE =
  'min-width: 44px; padding: 12px 16px; border: 0; background: none; color: #111; font: 14px/19px system-ui; text-align: left; cursor: pointer';

/** A browser shows each message as a card over the page, where a phone's system would. */
export function createNotificationDisplay(): NotificationDisplay {
  const tapListeners = new Set<(data: unknown) => void>();

  return {
    getPermission: () => Promise.resolve('granted'),
    requestPermission: () => Promise.resolve('granted'),
    getBlockedEvents: () => Promise.resolve([]),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    showMessage({ title, body, data }) {
      const heading = createElement('strong', 'display: block', `Stand-in: ${title}`);
      const openButton = createElement('button', `${BUTTON_STYLE}; flex: 1`, heading, body);
      openButton.onclick = () => tapListeners.forEach((listener) => listener(data));
      const dismissButton = createElement('button', BUTTON_STYLE, '×');
      dismissButton.ariaLabel = 'Dismiss notification';

      const card = createElement('div', CARD_STYLE, openButton, dismissButton);
      card.onclick = () => card.remove();
      // The worst warning is sent first, and must stay on top of those that follow it.
      document.body.prepend(card);
    },
  };
}

function createElement(
  tagName: string,
  style: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.append(...children);
  return element;
}
