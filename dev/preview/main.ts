const wideWindowQuery = matchMedia('(min-width: 800px)');

/** The app runs in an iframe, so that its modals and window dimensions are those of a phone. */
function showPhoneFrame() {
  const template = document.querySelector<HTMLTemplateElement>('#frame')!;
  document.body.replaceChildren(template.content);
}

if (wideWindowQuery.matches) showPhoneFrame();
else void import('./startPreview').then(({startPreview}) => startPreview());

wideWindowQuery.addEventListener('change', () => location.reload());
