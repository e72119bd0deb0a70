import { opensWith, wholly } from '../lines.ts';

// What the three sites write around an ad, in French and English. All patterns read a line's key.

export const MENU_ITEM = wholly(
  /(?:logo )?(?:leboncoin|vinted|facebook)(?: logo| marketplace)?|marketplace|menu|accueil|home|retour|back|fermer|close|francais|english|fr|en/,
  /aller au (?:contenu|pied de page)|skip to (?:main )?content|deposer une annonce|mes recherches|favoris|messages|notifications/,
  /rechercher(?: des articles| sur (?:leboncoin|marketplace|facebook))?|search(?: for items| marketplace| facebook)?|articles|catalog(?:ue)?/,
  /se connecter|s'inscrire|connexion|log ?in|sign up|vends tes articles|sell now|mot de passe oublie ?\??|forgot (?:account|password)\??/,
  /tout parcourir|parcourir tout|browse all|boite de reception|inbox|achats?|ventes?|buying|selling|creer une annonce|create new listing|categories/,
  /immobilier|vehicules|(?:locations de )?vacances|emploi|mode|maison & jardin|famille|electronique|loisirs(?: et collections)?|autres|bons plans ?!?/,
  /femmes|hommes|enfants|maison|articles de createurs|divertissement|sports?|animaux|a propos|notre plateforme|publicite|sponsorise/,
  /women|men|kids|designer|electronics|entertainment|about|our platform|vehicles|property rentals|apparel|advertisement|sponsored/
);

export const BUTTON = wholly(
  /acheter|reserver|buy now|faire une offre|make (?:an )?offer|message|ask seller|contacter(?: le vendeur)?|contact seller|appeler|envoyer|send/,
  /envoyer un message(?: au vendeur| au\(a la\) vendeur\(se\))?|send (?:seller a message|message|offer)|voir le numero|suivre|follow|alerte?s?/,
  /enregistrer|save|partager|share|ajouter (?:l'annonce )?aux favoris|previous|next|precedent|suivant|voir (?:la photo|les (?:\d+ )?photos)/,
  /(?:hi|hello|bonjour|good \w+)[^,]{0,30}, (?:is this(?: still)? available|(?:cet article est-il|est-ce) (?:toujours |encore )?disponible) ?\?/,
  /simuler mon financement|calculer mes mensualites|voir le rapport d'historique|voir (?:tous les|plus de|les \d+) criteres.{0,20}/,
  /(?:voir la|see) (?:traduction|translation)|traduire|translate|see listings near me|this listing is far from your current location\./
);

/** Facebook suggests a first message under it, in the seller's language. */
export const MESSAGE_PROMPT = /^(?:send seller a message|envoyer un message au)/;

export const RENTALS = wholly(/rentals|locations/);

export const STATE_BADGE = {
  sold: /^(?:article )?(?:vendu|sold|rented)(?: ?[·•] ?|$)/,
  reserved: /^(?:reserve|reserved|pending|en attente|achat en cours)(?: ?[·•] ?|$)/,
};

/** With a price and more text after it, the line is a whole page that lost its line breaks. */
export const BREADCRUMB =
  /^(?:(?:accueil|home) ?[>/›»]|(?:accueil|femmes|hommes|enfants)(?:[a-z]{5}| .{5,90} \d{5}\b))(?!.*[€£$].{20})| \| (?:facebook|vinted)$/;

/** Facebook's line under the price. */
export const LISTED =
  /^(?:listed|publiee?|mise? en (?:vente|ligne))(?:$| (?:il y a|dans|le|hier|aujourd'hui|in|on|an?(?! cause| contre)|about|over|just|yesterday|\d+)\b.{0,70}$)/;

export const BUYER_PROTECTION =
  /^[^a-z]{0,30}(?:inclut la protection acheteurs?|protection acheteurs? incluse|includes buyer protection|incl\.?(?![a-z]).{0,3}$)/;

export const BADGE = wholly(
  /\d{1,4}|\d+ ?(?:\/|sur|of) ?\d+|\d+ photos?|\+ ?\d+|[^a-z\d\u0370-\u1FFF\u3040-\uD7FF]+|enleve ?!|removed ?!|pro|particulier|a la une|urgent|nouveau|booste|-\d+ ?%/,
  /baisse de prix|prix en baisse|(?:tres )?bonne affaire|prix equitable|exclusivite|(?:paiement|transaction) securisee?|en stock|in stock/,
  /(?:ancien prix ?: ?)[^a-z]+|(?:(?:livraison|envoi|postage|shipping) ?:? )?(?:a partir de|des|from) [^a-z]*[€£$][^a-z]*|prix|price/,
  /(?:ou |des |a partir de |payez en .{1,40})?[^a-z]*(?:\/ ?|par )(?:mois|m2)\*?|(?:payez |ou )en \d.{0,50}|un credit vous engage.*/,
  /(?:aujourd'hui|(?:avant-)?hier|[a-z]+ dernier|\d\d\/\d\d\/\d{4}|\d{1,2} [a-z]+(?: \d{4})?),? (?:a )?\d\d?:\d\d|(?:ajoute )?il y a \w+ \w+|(?:uploaded )?(?:\d+|an?) \w+ ago|(?:in|dans) [^,]{2,40}, \w{2,3}/,
  /[^·•]{2,40} [·•] (?:(?:aujourd'hui|hier|\d\d\/\d\d\/\d{4})[\da:, ]{0,9}|il y a \w+ \w+)|door (?:pickup|dropoff)|public meetup/,
  /(?:ou \d+ ?x|protection acheteurs?|verification de l'article) [^a-z]+€|(?:jusqu'a|up to) -?\d+ ?% (?:sur les lots|off bundles)/,
  /\d+ (?:membres? interesses?|vues|views|favoris|annonces?)|(?:[\d.,]{1,3} ?)?\(\d+(?: avis)?\)|\d\d?:\d\d/
);

/** A town and its postcode, perhaps with a district or a date. */
export const PLACE =
  /^(?:\p{Lu}[\p{L}'’-]+ ){1,3}\(?\d{5}\)?(?:$| [·•-] | \p{Lu}\p{Ll}{2})|^\d{5} \p{Lu}[\p{L}'’-]{2,}$|^\p{Lu}[\p{L}'’ -]{2,30}, [A-Z]{2,3}$/u;

export const DESCRIPTION_HEADING =
  /^(?:description(?: du vendeur| de l'article| fournie par .{1,25})?|seller's description|descriptif)(?: ?: ?|$)/;

export const ATTRIBUTES_HEADING = wholly(/criteres|(?:les )?informations cles|details|a propos de ce vehicule|about this vehicle/);

export const OTHER_ADS_HEADING = wholly(
  /ces annonces peuvent vous interesser|(?:annonces|articles) (?:similaires|associee?s|sponsorisee?s)|(?:les |autres )annonces d[eu] .{1,40}/,
  /dressing du membre|(?:\d+ )?articles du membre|selection du jour|suggestions du jour|(?:vous aimerez|tu aimeras|vous pourriez) (?:peut-etre )?aussi.{0,8}/,
  /(?:similar|related|suggested) (?:items|listings|ads|searches)|member's (?:items|wardrobe)|today's picks|you (?:may|might) also like|more from this seller/
);

/** No seller writes these, and nothing after them is the description. */
export const AFTER_DESCRIPTION = wholly(
  /\W{0,4}(?:voir (?:plus|moins)|see (?:more|less)|(?:en )?(?:lire|afficher) (?:plus|la suite))|\W{0,4}(?:plus|more)/,
  /signaler (?:l'|cette )annonce|report (?:this )?listing|vos droits et obligations|sponsored|sponsorise|vendu par|vendeur|seller|a propos du (?:vendeur|boncoin)|localisation/,
  /informations? (?:sur le |du )?vendeur\S*|details du vendeur|seller (?:information|details)|(?:membre depuis|a rejoint facebook|joined facebook).{0,30}/,
  /.{0,60}(?:location is approximate|(?:localisation|emplacement|lieu) (?:est )?approximati(?:f|ve))\.?/,
  /(?:frais de )?protection (?:acheteurs?|leboncoin)|buyer protection(?: fee)?|achete et vends en toute securite|protegez votre achat.*/
);

/** A heading when the site's rates follow it; otherwise the seller's own word. */
export const DELIVERY_HEADING = wholly(/envoi|postage|shipping|livraison|modes? de (?:livraison|remise)|remise en main propre/);

export const DELIVERY_TERMS = opensWith(
  /a partir de|des|from|(?:en )?(?:point )?(?:mondial relay|relais)|colissimo|shop2shop|payez en ligne|reservez/
);

/** The ad itself may follow, after a colon. */
export const SHARING_SENTENCE =
  /^(?:j'ai trouve (?:une|cette) annonce|check out this|regardez?|decouvrez? cet|voici l'annonce|here(?:'s| is) the (?:ad|listing))(?:.*?: |.*)/;

export const GREETING =
  /^(?:(?:bonjour|bonsoir|bjr|salut|coucou|hello|hi|hey)(?: a tou(?:te)?s| tout le monde| all| everyone)?(?: ?[,.!]+ ?|$| (?=je |vends )))/;
