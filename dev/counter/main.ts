import {formatMoment} from '@domain/format';
import {signIn} from '../client/accounts';
import {callDev, createCaller} from '../client/call';
import {LOGINS} from '../sample/logins';
import {SAMPLE_PLACES} from '../sample/places';
import {ACTIONS} from './actions';

const OUTBOX_POLL_MS = 2000;

const placeSelect = document.getElementById('place') as HTMLSelectElement;
const trackingInput = document.getElementById(
  'tracking-number',
) as HTMLInputElement;
const outbox = document.getElementById('outbox') as HTMLElement;

async function runAction(form: HTMLFormElement, button: HTMLButtonElement) {
  const output = form.querySelector('output') as HTMLOutputElement;
  output.className = '';
  output.value = 'Working…';
  try {
    const result = await ACTIONS[button.value]?.({
      call: createCaller((await signIn(LOGINS.operator)).token),
      place: {
        id: placeSelect.value,
        name: placeSelect.selectedOptions[0]?.text ?? '',
      },
      readField: name =>
        (form.elements.namedItem(name) as HTMLInputElement).value,
    });
    output.value = result?.text ?? '';
    trackingInput.value = result?.trackingNumber ?? trackingInput.value;
  } catch (error) {
    output.className = 'refused';
    output.value = (error as Error).message;
  }
}

async function renderOutbox() {
  const {messages} = await callDev('devGetOutbox', {});
  const lines = messages.map(
    ({channel, to, text, sentAt}) =>
      `${formatMoment(sentAt, new Date())} · ${channel} to ${to}\n${text}`,
  );
  // Replacing identical nodes would clear the text selection.
  if (outbox.textContent !== lines.join('')) {
    outbox.replaceChildren(
      ...lines.map(textContent =>
        Object.assign(document.createElement('li'), {textContent}),
      ),
    );
  }
}

placeSelect.append(
  ...SAMPLE_PLACES.toSorted((a, b) => a.name.localeCompare(b.name, 'sk')).map(
    ({id, name}) => new Option(name, id, false, id === 'zilina-1'),
  ),
);
document.addEventListener('submit', event => {
  event.preventDefault();
  runAction(
    event.target as HTMLFormElement,
    event.submitter as HTMLButtonElement,
  );
});
renderOutbox();
setInterval(renderOutbox, OUTBOX_POLL_MS);
