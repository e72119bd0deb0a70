import { evidenceOf, lines } from '../tests/evidenceOf.ts';

const GOODS = `
  proof_of_purchase claimed = ad: Jamais servi facture disponible
  proof_of_purchase claimed = Vous avez la facture ? -> Elle est dans la boîte
  proof_of_purchase claimed = ad: Pas de facture >> Finalement j'ai remis la main sur la facture
  proof_of_purchase denied = La facture, je ne l'ai plus
  proof_of_purchase denied = ad: Boîte et facture perdues
  proof_of_purchase denied = Impossible de remettre la main sur le ticket
  proof_of_purchase denied = Une facture ? -> C'était un cadeau donc non
  proof_of_purchase denied = I didn't keep the receipt
  proof_of_purchase unknown = Il faut que je cherche la facture
  warranty claimed = ad: Garantie jusqu'en mars 2028
  warranty claimed = ad: Garanti encore 8 mois
  warranty denied = ad: Garantie jusqu'en mars 2026
  warranty denied = ad: N'est plus sous garantie
  warranty denied = The warranty ran out in June
  working_order claimed = ad: En parfait état de marche
  working_order claimed = ad: Aucun problème de fonctionnement
  working_order claimed = ad: 100% fonctionnel
  working_order denied = ad: Ne s'allume plus
  working_order denied = Elle fonctionne ? -> non
  working_order unknown = ad: Non testé, fonctionnait il y a deux ans
  working_order unknown = Ok ça marche, à samedi
  accessories claimed = ad: Avec chargeur, sans la boîte
  accessories denied = ad: Vendu sans chargeur
  accessories denied = ad: Télécommande non fournie
  accessories denied = ad: Vendu nu
  battery_health claimed = ad: Santé de la batterie : 88%
  battery_health claimed = Et la batterie ? -> Elle tient la journée
  battery_health claimed = La batterie est à combien ? -> 89
  battery_health denied = ad: La batterie ne tient plus
  battery_health denied = ad: Batterie à 72%, à remplacer
  account_unlocked claimed = ad: Aucun compte associé
  account_unlocked claimed = iCloud est bien retiré ? -> oui
  account_unlocked denied = iCloud est bien retiré ? -> non
  account_unlocked claimed = Find My is off
  serial_number claimed = L'IMEI ? -> 356789101234567
  serial_number denied = Le numéro de série est effacé
  authenticity claimed = ad: 100% original
  measurements claimed = ad: 120x60`;

const VEHICLES = `
  service_history claimed = ad: Entretien à jour, factures à l'appui
  service_history denied = ad: Pas de carnet ni de factures
  service_history denied = Aucun historique
  inspection claimed = ad: CT OK sans contre-visite
  inspection claimed = ad: C.T. valable jusqu'en 2028
  inspection denied = ad: Refusée au contrôle technique
  registration claimed = ad: CG à mon nom, non gagée
  registration claimed = Elle est à votre nom ? -> Oui
  registration denied = ad: Carte grise pas à mon nom
  accident_free claimed = ad: N'a jamais eu d'accident
  accident_free claimed = ad: Accident free
  accident_free claimed = Pour vos questions. Accidentée ? Non.
  accident_free denied = Elle a eu un accrochage en 2022
  timing_belt claimed = ad: Kit distribution neuf
  timing_belt claimed = Et la distri ? -> Faite l'an dernier
  timing_belt denied = ad: Courroie à prévoir
  timing_belt unknown = La distri ? -> Aucune idée`;

describe.each([
  ['electronics', GOODS],
  ['vehicles', VEHICLES],
])('topics of %s', (category, table) => {
  test.each(lines(table))('%s', line => {
    const [expected, script] = line.split(' = ');
    const [topic, state] = expected.split(' ');
    expect(evidenceOf(script, { category }).topics[topic]?.state ?? 'unknown').toBe(state);
  });
});
