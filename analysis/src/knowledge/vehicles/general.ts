import type { ProductType } from '../../types/productType.ts';
import { ACCIDENTS, OWNERS, SERVICING } from '../common/vehiclePapers.ts';

export const GENERAL_VEHICLES: ProductType = {
  id: 'general',
  category: 'vehicles',
  handling: 'vehicle',
  keyFacts: [
    {
      topic: 'registration',
      blocksFromEuros: 0,
      checkableOnSite: true,
      ask: {
        fr: 'Les papiers du véhicule sont-ils complets et à votre nom ?',
        en: "Are the vehicle's papers complete and in your name?",
      },
    },
    {
      topic: 'working_order',
      blocksFromEuros: 500,
      checkableOnSite: true,
      ask: {
        fr: "Le véhicule est-il utilisable en l'état, sans frais à prévoir ?",
        en: 'Can the vehicle be used as it is, with no work needed?',
      },
    },
    { ...SERVICING, blocksFromEuros: 4000 },
    ACCIDENTS,
  ],
  questions: [
    OWNERS,
    {
      id: 'ask-storage',
      fr: 'Où le véhicule est-il stocké, et quand a-t-il servi pour la dernière fois ?',
      en: 'Where is the vehicle kept, and when was it last used?',
      answeredBy: /\b(?:garage|abri|hangar|hivern|stocke|dort|tous les jours|quotidien|stored|kept|daily)/,
    },
  ],
  onSite: [
    {
      id: 'identity',
      topic: 'registration',
      fr: "Comparez le numéro de série du véhicule à celui des papiers, et le titulaire à la pièce d'identité du vendeur.",
      en: "Match the vehicle's serial number to its papers, and the holder's name to the seller's ID.",
    },
    {
      id: 'structure',
      topic: 'accident_free',
      fr: 'Inspectez la structure par-dessous avec une lampe : ni rouille perforante, ni fissure, ni soudure récente, ni fuite.',
      en: 'Inspect the structure from below with a torch: no rust holes, cracks, fresh welds or leaks.',
    },
    {
      id: 'trial',
      topic: 'working_order',
      fr: "Demandez un essai en conditions réelles, à froid s'il y a un moteur, et actionnez toutes les commandes.",
      en: 'Ask for a proper trial, from cold if it has an engine, and work every control.',
    },
    {
      id: 'sale-deed',
      fr: "Faites signer un acte de cession en deux exemplaires, avec la date, l'heure et le numéro de série.",
      en: 'Have a transfer document signed in two copies, with the date, time and serial number.',
    },
  ],
  proofs: [
    {
      id: 'proof-walk-round',
      topic: 'working_order',
      fr: 'Pouvez-vous filmer le tour complet du véhicule, dessous compris, puis le montrer en marche ?',
      en: 'Could you film all round the vehicle, underside included, then show it in use?',
    },
    {
      id: 'proof-plate',
      topic: 'service_history',
      fr: "Pouvez-vous photographier la plaque du constructeur et les dernières factures d'entretien ?",
      en: "Could you photograph the maker's plate and the latest service invoices?",
    },
  ],
  onReceipt: [
    {
      id: 'receipt-papers',
      topic: 'registration',
      fr: 'Contrôlez le numéro de série et les papiers originaux avant de signer le bon de livraison.',
      en: 'Check the serial number and the original papers before signing the delivery note.',
    },
    {
      id: 'receipt-damage',
      fr: 'Examinez le véhicule en plein jour et notez sur le bon tout dégât absent des photos.',
      en: 'Examine the vehicle in daylight and write any damage not in the photos on the delivery note.',
    },
  ],
  weakPoints: [],
  samples: ['Quad Kymco MXU 300', 'Jet-ski Sea-Doo Spark', 'Bateau Quicksilver 505 Open', 'Quad Yamaha Raptor 700'],
};
