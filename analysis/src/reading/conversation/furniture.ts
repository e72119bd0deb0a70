import { wholly } from '../lines.ts';
import { isSiteNotice } from '../siteNotices.ts';

const WEEKDAY =
  /(?:lun|mar|mer|jeu|ven|sam|dim)(?:di|credi|dredi|edi|anche)?\.?|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?/.source;
const MONTH = /(?:jan|fe[vb]|mar|a[vp]r|ma[iy]|jui|ju[nl]|aou|aug|sep|oct|nov|dec)[a-z]{0,6}\.?/.source;
const DATE = String.raw`\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{2,4})?|(?:\d{1,2} ${MONTH}|${MONTH} \d{1,2})(?:,? \d{4})?`;
const DAY = `(?:le )?(?:aujourd'hui|hier|today|yesterday|(?:(?:${WEEKDAY}),? )?(?:${DATE})|${WEEKDAY})`;

const stampWith = (time: string): string => String.raw`(?:${DAY},?\s{1,3}(?:a |at |- )?)?${time}(?: ?[ap]\.?m\.?)?(?:, (?:${DATE}))?`;

/** The source of a pattern for a time stamp beside a name, in folded text. */
export const STAMP = stampWith(String.raw`\d{1,2}[:h]\d{2}(?::\d{2})?`);

// On a line of its own, "samedi 14h30" is somebody's answer; only the apps write a colon.
const LONE_STAMP = new RegExp(String.raw`^[[(]?${stampWith(String.raw`\d{1,2}:\d{2}(?::\d{2})?`)}[^a-z\d]{0,4}$`);

const LONE_DAY = new RegExp(
  String.raw`^(?:(?:(?:${WEEKDAY}),? )?(?=.*\d{4}|\d+ [a-z])(?:${DATE})|il y a \w+ (?:heure|jour|semaine)s?|\w+ (?:hour|day|week)s? ago)$`
);
const ASKS_WHEN = /\b(?:quand|date|depuis|jusqu|combien de temps|quel jour|when|how (?:old|long))/;

/** Apps write the day between messages, but after a question about a date it is the answer. */
export const isDayMark = (key: string, above: string): boolean => LONE_DAY.test(key) && !ASKS_WHEN.test(above);

/** The placeholder of the box where a message is typed. */
export const COMPOSER = wholly(
  /(?:\S{1,2} )?(?:ecri(?:re|vez|s)|tape[rz]|redige[rz]|envoyer|write|type|send) (?:un |votre |ton |a |your )?message(?: ici| here)?\W{0,4}/,
  /aa|imessage|(?:message texte|text message)(?: \W (?:sms|rcs))?|message (?:sms|rcs)|(?:sms|rcs) message/
);

const APP_WORDING = wholly(
  /aujourd'hui|hier|today|yesterday|a l'instant|just now|il y a \d+ ?(?:min(?:utes?)?|h|heures?)|\d+ ?(?:m|min|minutes?|h|hours?) ago/,
  /(?:vu|lu|envoye|distribue|remis|seen|read|sent|delivered)(?: (?:a |at |le |hier a )?\d[\d:h/ apm]{3,18}| il y a \d+ ?(?:min|h)\w*| \d+ ?\w+ ago)?/,
  /enter|entrer|entree|repondre|reply|modifie|edited|traduire(?: cette conversation)?|(?:voir la|see) (?:traduction|translation)/,
  /.{1,40} (?:started this chat|(?:a|avez) (?:demarre|lance) cette discussion)\.?(?: (?:view|voir) .{1,30})?/,
  /voir (?:l'annonce|le profil(?: du vendeur)?|les details)|view (?:listing|seller profile)|see details|plus d'options|more options/,
  /(?:derniere (?:activite|connexion)|vue? la derniere fois|last seen|en ligne il y a|active (?:now|\d+ ?\w+ ago)).{0,30}/,
  /(?:vu par|seen by) .{1,40} \d\d?:\d\d(?: ?[ap]m)?/,
  /.{1,40} (?:a (?:reduit|modifie) le prix a|(?:reduced|changed) the price to) .{1,120}|(?:vous pouvez desormais vous evaluer|you can now rate each).{0,20}/,
  /```\w*|faire une offre|make an offer|acheter|buy now|marketplace|messenger|whatsapp/
);

const ATTACHMENT_MARK = wholly(
  /<?(?:medias? omis|(?:media|image|video|audio|sticker) omitted|(?:image|video) (?:absente|omise))>?|<(?:piece jointe|attached) ?:.*>/,
  /\S{1,60} \((?:fichier joint|file attached)\)/,
  /appel (?:vocal|video)(?: manque)?|(?:missed )?(?:voice|video) call/,
  /ce message a ete supprime\.?|vous avez supprime ce message\.?|this message was deleted\.?|you deleted this message\.?/
);

/** What an export writes in place of a photo or a deleted message. */
export const isAttachmentMark = (key: string): boolean => ATTACHMENT_MARK.test(key);

/** A line that the messaging app wrote, not either party. */
export const isChatFurniture = (key: string): boolean =>
  LONE_STAMP.test(key) || APP_WORDING.test(key) || COMPOSER.test(key) || isAttachmentMark(key) || isSiteNotice(key);
