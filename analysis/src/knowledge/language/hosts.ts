/** Domains, besides the marketplaces' own, that an honest seller links to: the state, carriers, makers, shops and reviews. */
export const OFFICIAL_DOMAINS = `
  gouv.fr service-public.fr gov.uk europa.eu leboncoin.info messenger.com apic-asso.com bicycode.eu
  laposte.fr colissimo.fr chronopost.fr mondialrelay.fr mondialrelay.com mondialrelay.be relaiscolis.com colisprive.fr vintedgo.com inpost.fr
  ups.com dhl.com dhl.fr dpd.fr dpd.com gls-group.eu gls-group.com fedex.com cocolis.fr royalmail.com
  apple.com icloud.com samsung.com google.com sony.fr sony.com playstation.com nintendo.fr nintendo.com microsoft.com xbox.com dell.com hp.com lenovo.com
  asus.com lg.com canon.fr nikon.fr dji.com garmin.com bose.fr philips.fr dyson.fr vorwerk.com bosch-home.fr miele.fr delonghi.com moulinex.fr
  ikea.com lego.com decathlon.fr yamaha.com thomann.de thomann.fr peugeot.fr citroen.fr renault.fr prusa3d.com creality.com bambulab.com
  amazon.fr fnac.com darty.com boulanger.com ldlc.com cdiscount.com leroymerlin.fr laredoute.fr maisonsdumonde.com conforama.fr but.fr
  backmarket.fr largus.fr lacentrale.fr lesnumeriques.com wikipedia.org youtube.com youtu.be maps.app.goo.gl`;

/** Names that a fraudulent host borrows. */
export const IMITATED_NAMES =
  'leboncoin boncoin lbc vinted facebook marketplace paypal mondialrelay colissimo chronopost laposte wero paylib dhl histovec';
