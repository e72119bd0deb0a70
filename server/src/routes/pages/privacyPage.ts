import type { Locale } from '@analyser/contract/schemas/enums';
import { html, htmlPage } from '../../html.ts';
import { pageLinks } from './pageLinks.ts';

const WORDING: Record<Locale, { title: string; deletionLink: string; sections: Record<string, string[]> }> = {
  en: {
    title: 'Privacy at Secondhand Ad Analyser',
    deletionLink: 'Delete my account',
    sections: {
      'What is kept': [
        'Your account: a random identifier, your language, your credits and purchases, and the public part of your passkey or a hash of your device key. No name, e-mail address, phone number or card details are asked for.',
        'Your ads: the link, text, seller’s name, your note, the reports and your ticks.',
        'The messages and photos that you add, and the text read from them. Photos are stored without their location or camera data.',
      ],
      'Who sees it': [
        'No other user does, and it is used only for your own reports. Texts and images are analysed on servers run by this service.',
        'When you give only a link, the server asks the marketplace for that page, once, without saying who you are.',
        'Apple or Google handles payments. If crash reports are on, Google’s Firebase receives technical details of the crash and the phone, never an ad or a message.',
      ],
      'For how long': [
        'Until you delete the message, the ad or the account. A photo that you add and never save is erased after a day.',
        'To limit abuse, a keyed hash of your network address is kept for about an hour, linked to no account.',
      ],
      'Exporting and deleting': [
        'In Account you can download all your data as one ZIP file, and delete it all.',
        'A deleted account is hidden at once, and its erasure starts at once. Within 30 days at most it has left the backups too. Unused credits are lost.',
        'Only a hash of each spent store receipt stays, linked to no one, so that a receipt cannot be used twice.',
      ],
    },
  },
  fr: {
    title: 'Confidentialité de Secondhand Ad Analyser',
    deletionLink: 'Supprimer mon compte',
    sections: {
      'Ce qui est conservé': [
        'Votre compte : un identifiant aléatoire, votre langue, vos crédits et achats, et la partie publique de votre clé d’accès ou une empreinte de votre clé d’appareil. Ni nom, ni e-mail, ni téléphone, ni carte bancaire ne vous sont demandés.',
        'Vos annonces : le lien, le texte, le nom du vendeur, votre note, les rapports et vos cases cochées.',
        'Les messages et photos que vous ajoutez, et le texte qui y est lu. Les photos sont enregistrées sans leur position ni les données de l’appareil.',
      ],
      'Qui y a accès': [
        'Aucun autre utilisateur : ces données ne servent qu’à vos propres rapports. Textes et images sont analysés sur les serveurs de ce service.',
        'Si vous ne donnez qu’un lien, le serveur demande cette page au site d’annonces, une seule fois, sans dire qui vous êtes.',
        'Apple ou Google traite les paiements. Si les rapports de plantage sont activés, Firebase (Google) reçoit des détails techniques sur le plantage et le téléphone, jamais une annonce ni un message.',
      ],
      'Pendant combien de temps': [
        'Jusqu’à ce que vous supprimiez le message, l’annonce ou le compte. Une photo ajoutée mais jamais enregistrée est effacée au bout d’un jour.',
        'Pour limiter les abus, une empreinte de votre adresse réseau est gardée environ une heure, sans lien avec un compte.',
      ],
      'Exporter et supprimer': [
        'Dans Compte, vous pouvez télécharger toutes vos données en un fichier ZIP, et tout supprimer.',
        'Un compte supprimé est masqué aussitôt, et son effacement commence aussitôt. Sous 30 jours au plus, il a aussi quitté les sauvegardes. Les crédits restants sont perdus.',
        'Seule reste une empreinte de chaque reçu d’achat utilisé, liée à personne, pour qu’un reçu ne serve pas deux fois.',
      ],
    },
  },
};

export function privacyPage(locale: Locale): string {
  const { title, deletionLink, sections } = WORDING[locale];
  const body = Object.entries(sections).map(
    ([heading, paragraphs]) =>
      html`<section>
        <h2>${heading}</h2>
        ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
      </section>`
  );
  return htmlPage(locale, title, html`${body} ${pageLinks(locale, '/delete-account', deletionLink)}`);
}
