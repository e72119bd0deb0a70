/* global document, confirm, PublicKeyCredential */

const element = id => document.getElementById(id);

async function post(path, body) {
  const response = await fetch(path, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });
  const answer = await response.json();
  if (!response.ok) throw answer;
  return answer;
}

async function passkeyProof() {
  const { challengeId, options } = await post('/api/challenges', { method: 'passkey' });
  const credential = await navigator.credentials.get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options) });
  return { method: 'passkey', challengeId, credential: credential.toJSON() };
}

async function requestDeletion(prove) {
  if (!confirm(element('request').dataset.confirm)) return;
  const errors = [...document.querySelectorAll('[data-error]')];
  const errorFor = code => errors.find(error => error.dataset.error === code);
  const buttons = document.querySelectorAll('button');
  for (const error of errors) error.hidden = true;
  for (const button of buttons) button.disabled = true;
  try {
    await post('/api/deletion-requests', { proof: await prove() });
    element('request').hidden = true;
    element('deleted').hidden = false;
  } catch ({ code }) {
    (errorFor(code) ?? errorFor('other')).hidden = false;
    for (const button of buttons) button.disabled = false;
  }
}

element('by-code').addEventListener('submit', event => {
  event.preventDefault();
  requestDeletion(() => ({ method: 'deletion_code', code: element('code').value }));
});
element('by-passkey').addEventListener('click', () => requestDeletion(passkeyProof));

const { passkeyDomain } = await (await fetch('/api/server')).json();
element('passkey').hidden = !(passkeyDomain && globalThis.PublicKeyCredential?.parseRequestOptionsFromJSON);
