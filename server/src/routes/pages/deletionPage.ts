import type { Locale } from '@analyser/contract/schemas/enums';
import { html, htmlPage } from '../../html.ts';
import { pageLinks } from './pageLinks.ts';

const en = {
  title: 'Delete your Secondhand Ad Analyser account',
  warning:
    'This erases your account, ads, reports, messages, photos and remaining credits, paid ones included. It cannot be undone. To keep a copy, export your data first from Account in the app.',
  codeLabel: 'Deletion code, shown under Account in the app',
  byCode: 'Delete with this code',
  byPasskey: 'Delete with my passkey',
  passkeyHint: 'No code? If you sign in with a passkey, it is proof enough.',
  confirm: 'Delete the account and all its data for good?',
  deleted: 'Your account has been deleted, and its data is being erased.',
  privacyLink: 'What is kept, and for how long',
  errors: {
    not_found: 'No account has this code. Check it: the account may also have been deleted already.',
    unknown_passkey: 'No account has this passkey. It may have been deleted already.',
    rate_limited: 'Too many attempts. Try again in a minute.',
    other: 'The deletion was not confirmed. Check your connection and try again.',
  },
};

const fr: typeof en = {
  title: 'Supprimer votre compte Secondhand Ad Analyser',
  warning:
    'Votre compte, vos annonces, rapports, messages, photos et crédits restants, même payés, seront effacés définitivement. Pour en garder une copie, exportez d’abord vos données depuis Compte, dans l’application.',
  codeLabel: 'Code de suppression, affiché dans l’onglet Compte',
  byCode: 'Supprimer avec ce code',
  byPasskey: 'Supprimer avec ma clé d’accès',
  passkeyHint: 'Pas de code ? Si vous vous connectez avec une clé d’accès, elle suffit.',
  confirm: 'Supprimer définitivement le compte et toutes ses données ?',
  deleted: 'Votre compte a été supprimé, et ses données sont en cours d’effacement.',
  privacyLink: 'Ce qui est conservé, et combien de temps',
  errors: {
    not_found: 'Aucun compte n’a ce code. Vérifiez-le ; le compte a peut-être déjà été supprimé.',
    unknown_passkey: 'Aucun compte n’a cette clé d’accès. Il a peut-être déjà été supprimé.',
    rate_limited: 'Trop de tentatives. Réessayez dans une minute.',
    other: 'La suppression n’a pas été confirmée. Vérifiez votre connexion et réessayez.',
  },
};

/** Every outcome is in the page already, hidden: its script only chooses which to show. */
export function deletionPage(locale: Locale): string {
  const words = { en, fr }[locale];
  const errors = Object.entries(words.errors).map(([code, text]) => html`<p data-error="${code}" hidden>${text}</p>`);
  const body = html`<div id="request" data-confirm="${words.confirm}">
      <p>${words.warning}</p>
      <div role="alert">${errors}</div>
      <section>
        <form id="by-code" method="post">
          <p><label for="code">${words.codeLabel}</label></p>
          <input id="code" required maxlength="100" autocomplete="off" autocapitalize="characters" spellcheck="false" />
          <button>${words.byCode}</button>
        </form>
      </section>
      <section id="passkey" hidden>
        <p>${words.passkeyHint}</p>
        <button id="by-passkey">${words.byPasskey}</button>
      </section>
    </div>
    <div role="status"><p id="deleted" hidden>${words.deleted}</p></div>
    ${pageLinks(locale, '/privacy', words.privacyLink)}
    <script type="module" src="/page-assets/deleteAccount.js"></script>`;
  return htmlPage(locale, words.title, body);
}
