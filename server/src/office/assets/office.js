/* global document, location, window */

// The clipboard API exists only in a secure context.
if (window.isSecureContext) {
  for (const button of document.querySelectorAll('[data-copy]')) {
    button.hidden = false;
    button.addEventListener('click', async () => {
      await navigator.clipboard.writeText(button.dataset.copy);
      button.textContent = button.dataset.copiedLabel;
    });
  }
}

const { refreshSeconds } = document.body.dataset;
if (refreshSeconds) setTimeout(() => location.reload(), Number(refreshSeconds) * 1000);

// On a narrow screen the navigation scrolls sideways.
const currentLink = document.querySelector('.navigation [aria-current]');
currentLink?.parentElement.scrollTo({ left: currentLink.offsetLeft - 64 });
