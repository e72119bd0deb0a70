import type { ProductType } from '../../types/productType.ts';
import { INVOICE, SERIAL_MATCH } from '../common/goods.ts';
import { SEALED, UNUSED, allOf, named } from '../common/patterns.ts';
import { DROPS_OR_DAMP } from '../common/photo.ts';

export const CAMERA_LENS: ProductType = {
  id: 'camera-lens',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'La mise au point et le diaphragme fonctionnent-ils sans bruit ni blocage ?',
        en: 'Do the focusing and aperture work with no noise or sticking?',
      },
    },
    { ...INVOICE, blocksFromEuros: 900 },
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Les deux bouchons et le pare-soleil sont-ils fournis ?',
        en: 'Are both caps and the hood included?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-glass',
      unless: UNUSED,
      fr: 'Les lentilles ont-elles des rayures, un voile ou des champignons ?',
      en: 'Does the glass have any scratches, haze or fungus?',
      answeredBy:
        /\b(?:rayure|champignon|voile|poussiere|(?:lentilles?|optiques?|verres?) (?:en )?(?:parfait|impec|propre|nickel)|fungus|haze|scratch|dust|clean glass)/,
    },
    DROPS_OR_DAMP,
  ],
  onSite: [
    {
      id: 'torch',
      fr: "Éclairez l'intérieur avec une lampe : quelques poussières sont normales, des filaments ou un voile ne le sont pas.",
      en: 'Shine a torch through it: a little dust is normal, but threads or haze are not.',
    },
    {
      id: 'own-body',
      topic: 'working_order',
      fr: "Montez-le sur votre boîtier et faites le point de près puis à l'infini : ni hésitation, ni grincement, ni erreur.",
      en: 'Mount it on your camera and focus close, then at infinity: no hunting, squeal or error.',
    },
    {
      id: 'centring',
      fr: "Photographiez un mur bien de face à pleine ouverture : un côté plus flou que l'autre trahit un choc.",
      en: 'Shoot a wall square on at full aperture: one side softer than the other points to a knock.',
    },
    {
      id: 'rings',
      fr: 'Tournez les bagues de butée en butée et regardez les lamelles : ni point dur, ni crissement de sable, ni huile.',
      en: 'Turn the rings through their full travel and look at the blades: no tight spot, grit or oil.',
    },
    SERIAL_MATCH,
  ],
  proofs: [
    {
      id: 'proof-glass',
      unless: SEALED,
      fr: 'Pouvez-vous photographier les lentilles avant et arrière, avec une lampe qui éclaire à travers ?',
      en: 'Could you photograph the front and rear glass, with a torch shining through?',
    },
    {
      id: 'proof-mount',
      topic: 'serial_number',
      fr: 'Pouvez-vous me montrer la monture, le filetage du filtre et le numéro de série ?',
      en: 'Could you show me the mount, the filter thread and the serial number?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-glass',
      fr: "Regardez à travers l'objectif face à une lumière, une fois à température ambiante, pour écarter voile et champignons.",
      en: 'Look through the lens towards a light, once at room temperature, to rule out haze and fungus.',
    },
    {
      id: 'receipt-shots',
      topic: 'working_order',
      fr: 'Prenez une série de photos à pleine ouverture et comparez les quatre coins sur un grand écran.',
      en: 'Take a series of shots wide open and compare the four corners on a large screen.',
    },
  ],
  weakPoints: [
    {
      id: 'aperture-ribbon',
      when: allOf(named(/\bcanon\b/), named(/\b(?:24-105|17-85)(?:mm)?\b/)),
      unless: named(/\b(?:rf|ii|stm|sigma)\b/),
      text: {
        fr: 'La nappe du diaphragme de ce zoom Canon finit par se couper.',
        en: 'The aperture ribbon in this Canon zoom eventually breaks.',
      },
      why: {
        fr: 'Le boîtier affiche alors "Err 01" et l\'objectif doit être démonté.',
        en: 'The camera then shows "Err 01" and the lens has to be stripped.',
      },
      check: {
        fr: 'Déclenchez à f/16 à chaque focale : la panne ne se voit pas à pleine ouverture.',
        en: 'Shoot at f/16 at every focal length: the fault does not show wide open.',
      },
      ask: {
        fr: 'Avez-vous déjà eu une erreur 01 avec cet objectif ?',
        en: 'Have you ever had error 01 with this lens?',
      },
      answeredBy: /\b(?:err(?:eur|or)?\b|nappe|ribbon)/,
    },
  ],
  samples: [
    'Objectif Canon EF 50mm f/1.8 STM',
    'Sigma 24-70mm f/2.8 Art monture Sony E',
    'Objectif Nikkor AF-S 35mm',
    'Tamron 70-300mm lens',
  ],
};
