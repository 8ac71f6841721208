/* global document, location, Option, window */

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

for (const input of document.querySelectorAll('[data-suggestions-url]')) {
  input.addEventListener('input', async () => {
    const search = input.value;
    const response = await fetch(`${input.dataset.suggestionsUrl}?${new URLSearchParams({ search })}`);
    const suggestions = await response.json();
    // The response to an earlier keystroke may arrive last.
    if (search !== input.value) return;
    input.list.replaceChildren(...suggestions.map(({ label, value }) => new Option(label, value)));
  });
}
