/**
 * Loose families of single words, French then English, without accents; "abcd*" takes any ending.
 * They let the classifier carry what it learnt of one word over to its kin, so a word may be in several.
 */
export const WORD_FAMILIES = {
  // Who and how
  self: 'je moi me nous i we',
  own: 'mon ma mes notre nos my our mine',
  addressee: 'vous tu te toi you',
  yours: 'votre vos ton ta tes your',
  absence: 'pas plus jamais aucun aucune rien sans ni non zero personne not no never nothing without none nobody neither',
  obligation: `faut faudra faudrait dois doit devez devrez devras oblig* exig* imperati* indispensable necessaire requis besoin demand* reclam*
    condition veuillez merci attends need* must require* ask asking mandatory please expect`,
  permission: `pouvez pourrez peux pourras possible possibilite libre bienvenu volontiers plaisir hesitez souhaitez voulez preferez choix convenance
    welcome happy free glad can fine prefer whenever`,
  impossibility: 'impossible incapable empech* interdi* refus* exclu compliqu* difficile unable forbid* difficult tricky',
  restriction: 'uniquement seulement juste seul seule exclusivement simplement only just solely merely',
  concession: `mais cependant toutefois neanmoins revanche malgre sauf hormis bemol attention noter signale precise previens prevenir avoue honnete
    franchement transparent malheureusement helas but however though except note warn honest sadly unfortunately downside catch beware`,
  reassuring: `normal normale voulu expres prevu volontaire rassur* naturel typique classique design effet style motif concu
    deliberate* intended meant natural designed pattern`,
  praise: `parfait* impec* nickel excellent superbe magnifique irreprochable propre sain saine intact top super fiable solide fluide silencieu* net nette
    perfect* flawless* immaculate mint great lovely clean spotless smooth* solid reliable quiet`,
  small: `petit ptit leger* minime infime minuscule micro discret* fin fine quelques superficiel* peine peu
    small tiny light slight* minor faint barely hardly little few`,
  large: `gros grosse grand grande profond* important enorme completement entierement totalement fortement serieu* beaucoup partout large
    big deep huge badly heavily completely totally major bad`,
  relative: `mari femme epoux epouse conjoint compagne compagnon frere soeur pere mere fils fille oncle tante cousin* neveu niece ami amie pote copain copine
    voisin* collegue coloc* ex parent defunt husband wife partner brother sister father mother dad mum daughter uncle aunt friend mate flatmate neighbour`,
  stranger: `acheteur* acheteuse acquereur* client* monsieur dame couple gars mec type quelqu monde gens personnes interesse* amateur* suivant candidat*
    buyer* people guy lady chap bloke someone somebody others interested next queue`,
  formerOwner: 'ancien ancienne precedent* proprio proprietaire titulaire previous former owner keeper',
  institution: `entreprise societe employeur boulot taf ecole lycee college universite region operateur sfr orange bouygues assurance assureur organisme
    company employer school corporate startup carrier network insurer insurance`,
  authority:
    'prefecture ants tresor huissier police gendarm* fourriere amende* impot* tribunal notaire succession heritier* douane* bailiff fines customs probate',

  // Time
  soon: `maintenant immediat* vite rapide* urgen* aussitot illico direct tarder depech* grouill* magne presse soir minuit midi aujourd
    now immediately quick* fast asap hurry tonight today midnight noon instantly foncez tergivers* hesit*`,
  shortSpan: 'minute min mn heure h seconde quart demi delai chrono minutes mins hour seconds deadline timer countdown',
  longSpan: 'semaine mois an ans annee hiver saison longtemps week month year ages',
  later: `demain lundi mardi mercredi jeudi vendredi samedi dimanche weekend tard prochain* tranquill* reflech*
    tomorrow monday tuesday wednesday thursday friday saturday sunday later think`,
  earlier: 'avant abord prealable* avance amont premier anticip* before first upfront advance beforehand ahead prior',
  afterwards: 'apres ensuite puis reception reste solde restant complement then after afterwards once rest balance remainder',
  sometimes: `parfois souvent regulierement aleatoire* intermitten* occasionnel* moment quelquefois frequemment
    sometimes often random* occasional* keeps`,
  ending: `expir* perim* depass* termin* fini echu annul* suspend* cloture* perdu perdez perds rate regret* tant mort trop
    cancel* ends ended lapse* overdue gone lose miss over`,
  otherwise: 'sinon faute autrement defaut otherwise or else unless',

  // Money and its routes
  paying: `paye paie paiement payiez paierez regl* verse versement virez vire virer avance acquitt* deposer credit* debit* rembours* financ*
    pay pays paid paying payment settle* wire refund* cover`,
  money:
    '€ eur euro balles £ $ argent somme montant fonds sous billet* prix moitie tiers % totalite money amount sum funds quid half price total',
  pledge: `acompte arrhes caution provision avance gage engagement participation contribution dedommagement garantie geste serieux foi reservation
    deposit token commitment faith retainer downpayment serious`,
  charge:
    'frais taxe supplement commission com droits surcout cout tarif peage essence carburant fee fees tax surcharge duty cost fuel petrol',
  keeping: 'reserv* garde gard* bloque retenir retiens cote priorit* option creneau* hold holding keep secure aside slot book*',
  wallet: `virement rib iban paypal wero lydia paylib revolut revtag wise pcs transcash neosurf paysafe* coupon* recharge mandat western moneygram bitcoin
    crypto* usdt btc wallet portefeuille voucher* giftcard transfer zelle venmo pp bacs monzo cheque`,
  bank: 'banque bancaire cb visa mastercard conseiller bank banking debit',
  site: `leboncoin vinted facebook marketplace messenger site appli application plateforme messagerie ici bouton systeme chat platform app here
    checkout button`,
  avoiding: `evit* econom* contourn* hors dehors ailleurs directement prive perso personnel* discret* quitt* oubli* plutot
    avoid* skip* save bypass outside elsewhere directly private* personal instead forget rather`,

  // Messages and data
  sending: `envoi* envoy* enverr* transm* donn* communiqu* file fourni* renvo* partag* joign* joindre adress* balance parvenir
    send* sent give giving share sharing provid* forward* drop pass`,
  telling: 'dites dis dire dict* lire lisez lis recopi* repet* indiqu* note tape confirm* tell read type repeat copy paste spell',
  talking: `contact* ecri* discut* echang* parl* repon* continu* poursuiv* appel* joignable ajoute convers* message*
    write talk reply text call reach add dm ping`,
  channel: `whatsapp telegram signal snap* insta* viber discord skype sms mail gmail hotmail outlook yahoo courriel portable mobile numero arobase
    imessage number textez tel electronique messagerie`,
  clicking: `cliqu* ouvr* scann* flash* rempli* saisi* renseign* valid* connect* identifi* suiv* finalis* rendez inscri* telecharg* activ*
    click* tap open scan fill enter log follow visit download complete`,
  webPage: 'lien url page formulaire portail qr espace interface link form portal website',
  secret: `code chiffre* cryptogramme cvv cvc pin mdp identifiant* otp expiration validite digit* password passcode login credentials expiry schema carte card`,
  personalPaper: `identite cni passeport permis selfie justificatif domicile salaire imposition vitale secu recto verso sejour releve
    id passport licence license payslip* statement utility`,
  confirming: 'valid* confirm* clotur* conforme conformite coche* liber* debloqu* declar* accuse* release* mark marked',
  receiving: 'recev* recoi* recu arriv* parven* apparai* affich* receiv* get got pops',

  // Meeting and checking
  meeting: `rencontr* rdv rendez visit* venir venez viens venue veniez passer passez deplac* recevoir accueill* croise* remise retrait recuper* chercher
    meet* come coming view* collect* pickup pick`,
  onSite: 'place devant ensemble chez maison domicile parking gare main face ici spot person together home door doorstep front',
  travelling: `etranger mission deplacement voyage mute mutation expatri* demenag* affect* detach* sejour* reside vis habite loin parti embarqu* rembarqu* bord mer
    chantier ambassade consulat caserne abroad overseas away posted deployed stationed relocat* moved travel* trip offshore rig vessel ship tour`,
  calling: `militaire marin soldat gendarme infirmier* medecin humanitaire diplomate routier pilote hotesse missionnaire ingenieur armee
    soldier nurse doctor sailor army navy military engineer`,
  illness: `hopital hospitalis* clinique opere operation malad* alite handicap* convalesc* sante fauteuil deces decede deuil veuve ehpad
    hospital surgery ill sick disabled bedridden funeral widow* health`,
  goBetween: `transporteur livreur coursier convoy* demenageur* chauffeur transitaire commissionnaire intermediaire mandataire prestataire agent agence
    logisti* sequestre fret depot entrepot camion plateau avocat assistant* secretaire gardien*
    courier driver shipper haulier escrow freight warehouse broker movers lorry truck solicitor lawyer firm`,
  carrying: `livrer livrera livrerai livrent livraison achemin* expedi* apport* amen* depos* condui* transport* colis paquet poste posterai occup*
    deliver* ship* bring* dispatch* parcel package post handle*`,
  trying: `essai* essay* test* verifi* control* inspect* examin* expert* diagnos* branch* rebranch* allum* rallum* demarr* deball* ouvrir demonstration demo regard* voir
    mecano mecanicien garagiste pont valise authentifi* try trying check* plug* unbox* unpack* look* see mechanic ramp drive ride`,
  showing: 'photo* video* film* visio facetime capture cliche* image montr* pic pics picture* clip footage screenshot show*',
  unwilling: `inutile flemme envie interet principe habitude prefere refus* question perdre confidentiel* prive suffi* assez contente* embet* amuse*
    bother* hassle pointless rather policy waste enough comfortable`,
  trusting:
    'confiance parole honnete* mefian* parano* croire croyez crois dout* soupcon* vexe insult* flic trust* word believe paranoid suspicious doubt*',
  packed:
    'emball* scotch* filme empaquet* range stocke cave grenier demonte debranche packed wrapped boxed taped stored loft storage unplugged',

  // What the item is
  imitation: `copie* repli* repro* imit* contrefa* faux fausse clon* dupe inspir* hommage sosie aaa aaaa miroir generique
    fake* copy copies knockoff bootleg rep reps counterfeit lookalike homage unbranded mirror batch ua proxy contref imit toc master`,
  likeness: `identique* pareil* meme ressembl* fidele conforme difference diff illusion bluff* meprendre confondre tromp* comme
    identical same similar alike tell fool* indistinguishable like`,
  original: 'vrai vraie original originaux authenti* officiel* veritable legit genuine real official licensed retail',
  brandMark:
    'logo* marque griffe sigle etiquette* gravure* monogramme hologramme badge puce estampill* maison boutique brand* tag label stamp* store',
  greyMarket: `chine chinois* turquie turc thai* bangkok istanbul antalya marrakech maroc dubai bali vintimille asie vietnam souk bazar marche plage sauvette
    aliexpress ali temu wish shein dhgate fournisseur* grossiste* arrivage usine atelier china chinese turkey market stall supplier factory beach`,
  lock: `bloqu* blocage verrou* lie liee associe rattach* protege bann* blacklist* bride restreint desactiv* supervis* enrol*
    lock* block* linked tied bound barred restricted disabled managed exclu*`,
  unlock: `debloqu* deverrou* desimlock* deconnect* dissoci* retir* supprim* enlev* effac* reinitial* format* reset libre coupe
    unlock* remov* wipe* eras* unlink* signed cleared`,
  deviceAccount:
    'icloud compte* google apple samsung session profil activation localis* frp mdm bios psn eshop xbox online imei sim reseau account profile',
  losing: `perdu* egar* oubli* paume jete introuvable dispar* retrouv* vole souvien* rappell* connais inconnu
    lost misplaced forgot* binned stolen remember know unknown`,
  finding: 'trouv* ramass* recuper* abandonn* reclam* laisse traina* found picked unclaimed abandoned left',
  publicPlace:
    'rue metro tram bus train rer taxi vtc uber parc bar hotel restaurant plage salle festival banc street tube park gym pub cab bench',
  debt: `mensualit* echeance* credit leasing loa lld forfait abonnement impaye* dette* engagement prelevement* financement
    instal* contract finance owe owing lease loan unpaid`,
  container: `boite* carton* emballage* ecrin coffret packaging boitier pochon dustbag flacon blister jaquette etui conditionnement
    box boxes case sleeve bottle`,
  emptiness: 'vide contenu interieur dedans empty contents inside outer',
  standIn: `factice* maquette* miniature* poster affiche tirage impression dessin pdf fichier sticker* deco decorati* vitrine exposition presentation jouet
    dummy prop mockup print* drawing file display toy model ornament tombola raffle guide plan`,
  renting: `locati* loue louer loyer prete pret journee journalier* hebdo* mensuel* nuit restitu* rendre rapport* ramen* caution
    rent* hire borrow* daily weekly monthly return*`,
  trading: `stock* arrivage* fournisseur* grossiste* marchand negoce revente revend* parc metier declar* siret dealer trader resell* flip* wholesale negociant* commerce business activite client* reprise* encheres reassort destock* palette* trade supplier* auction* forecourt bulk customer*`,
  measuring:
    'cm mm metre* dimension* mesur* mensuration* longueur largeur hauteur profondeur diametre poitrine hanche* entrejambe x inch* length width height depth waist chest measur*',
  searching: `cherch* recherch* rachete budget acquerir proposez wanted looking seeking wtb iso anyone preneur aurait rech`,
  sale: 'vend* vente annonce achet* achat cede concerne agit offre sell* sale listing buy buying purchas*',
  vehiclePaper: `grise cg papier* immatricul* cession certificat quitus duplicata gage coupon plaque* logbook registration title papers paperwork plates document* titulaire paperasse saisie keeper`,
  roadTest: 'ct controle technique contre defaillance* vignette mot inspection retest roadworth*',
  supplied: `avec fourni* inclus* compris livre joint offert accompagn* present conserv* disponible complet* +
    with includ* supplied comes kept available complete`,

  // What state it is in
  broken: `cass* fissur* fele felure fend* bris* explos* eclat* etoil* fractur* arrach* tord* plie vrill* sectionn* denud* endommag* defonc* enfonc* affaiss* creus*
    eventr* froiss* emboutis ecras* fondu* perce* troue* dechir* decous* decoll* defait* detach* desserr* deboit* dessoud* lach* pourri* ronge* amoch* abim* esquint*
    foutu* flingu* bousill* deglingu* nique crame* grill* hs mort naze
    broke* crack* smash* shatter* snap* split* bent crush* melt* torn ripped separat* detached rotten damag* wreck* busted burnt blown shot knackered`,
  marked: `tach* trou accroc* aureol* brul* decolor* deteint* jauni* terni* noirci* moisi* bosse* caboss* gnon* poc choc* impact* coup ebrech* ecaill* rouill* corro* oxyd*
    pele pelent craquel* cloqu* gondol* deform* detendu retreci* feutr* effiloch* mite* javel marqueur encre odeur*
    stain* hole* snag* burn* bleach* discolo* yellow* tarnish* mould* dent* ding* chip* rust* peel* flaking warp* stretch* shrunk fray* moth* ink smell* delaminat* lacer* halo stylo`,
  worn: `rayur* raye* griff* erafl* usur* use usee trace* marque* frott* patin* bouloch* pli plis delav* vecu usage
    scratch* scuff* wear worn mark* rub rubbed pill* bobbl* crease* creasing fade* fading`,
  misbehaving: `panne* defect* defaill* dysfonction* defaut* erreur* bug bugue beug* deconn* capric* fantaisiste* instable plante plantage fige* freez* rame* coupure etein* arret* redemarr*
    fuit fui fuient fuite* suint* goutt* degonfl* patine broute* cale* calle* touss* fume fumee surchauff* disjonct* saut* coinc* gripp* accroch* frott* deraill* drift* deriv* clignot* scintill*
    moulin* crach* recrach* trembl* vibre vibration tangu* boug* muet* tiede flou* faibl* fatigu* voyant*
    fault* error* glitch* crash* cuts shuts restart* reboot* leak* drip* slipping stall* smok* overheat* trip* jump* skip* sticking sticky stuck jams jammed flicker* wobbl* shak* weak dies died dead struggl* ligne* trait`,
  noise: `bruit* bruyant* claqu* cliquet* siffl* grinc* gresill* couin* craqu* cogn* ronfl* bourdonn*
    nois* rattl* knock* squeak* squeal* grind* buzz* hum humming whin* crackl* clunk* click*`,
  running: `marche* fonction* tourn* roul* demarr* allum* charg* recharg* chauff* refroidi* essor* vidang* lave* aspir* imprim* lit capte* repond* reagi* ferm* ouvr* tien* sonn*
    work* run runs running start* turn* power* boot* heat* cool* spin* drain* read* respond* close* open* hold* function* cuit mixe coud tond tire coule*`,
  mending: `repar* remplac* chang* refai* refaire revis* restaur* recoud* recous* recoll* ressoud* ressemel* redress* repris* regl* resolu* corrig* neuf neuve nouveau nouvelle
    repair* replac* fix fixed fixing mend* sorted servic* rebuil* restor* glue glued gluing new swap*`,
  repairer: `reparateur technicien sav garage garagiste concession* cordonnier couturier* horloger luthier ebeniste pressing bricoleur* devis
    technician cobbler tailor dealer workshop quote tinkerer`,
  pending: 'prevoir faudra faudrait necessit* refaire revoir reprendre indispensable bientot attente needs needing due wants requires soon',
  component: `moteur boite embrayage turbo injecteur* culasse courroie pompe radiateur alternateur demarreur cardan* amortisseur* frein* pneu* jante* roue* pot echappement
    clim* capote aile portiere* pare retro* phare* siege* volant jauge fourche cadre chaine derailleur selle pedale* guidon
    ecran dalle vitre tactile pixel* clavier touche* bouton* port* connecteur prise batterie camera capteur objectif lentille* micro parleur* wifi bluetooth lecteur ventil* stick* joystick* joy gachette*
    tambour hublot joint* resistance thermostat compresseur buse cuve bol lame* bac tiroir* plaque foyer* bruleur* couvercle* charniere* poignee* reservoir
    pied* latte* assise dossier accoudoir* verin mecanisme ressort* plateau zip fermeture couture* doublure ourlet manche* col semelle* talon* anse* laniere* fermoir elastique cadran aiguille* couronne
    engine gearbox clutch pump brake* tyre* wheel* exhaust aircon bumper wing door mirror seat* fork frame chain screen display glass keyboard key keys button* switch socket battery lens speaker* fan
    drum seal element hinge* handle* lid drawer* leg legs slat* spring* zipper seam* lining hem sleeve* collar sole heel* strap* clasp motor flash`,
  lacking: 'manqu* absent* incomplet* perdu* dispar* tombe* parti moins missing lacking incomplete gone lost',
  body: 'genou* epaule* cheville* poignet* jambe* bras dos pieds bebe enfant* chat chien knee* shoulder* ankle* wrist* baby kids cat dog',
};

export type Family = keyof typeof WORD_FAMILIES;
