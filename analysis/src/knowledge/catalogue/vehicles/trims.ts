/** Words of a vehicle's title that move its price, with the model-labelled effect (on the log of the price) that the fit starts from. */
export const TRIMS: Record<string, { prior: number; words: string }> = {
  base: {
    prior: -0.06,
    words: 'access, authentique, attraction, like, live, trendline, essentiel, essential, ambiance, visia, pop, reference, initia',
  },
  modest: {
    prior: -0.03,
    words: 'life, active, trend, expression, urban, trendy, confort, edition, enjoy, acenta, equilibre, zen, feel, evolution',
  },
  fleet: { prior: -0.03, words: 'business, executive' },
  upper: {
    prior: 0.04,
    words:
      'allure, intens, techno, shine, titanium, lounge, dynamique, prestige, exclusive, n connecta, elegance, style, privilege, premium, cosmo',
  },
  top: {
    prior: 0.08,
    words:
      'initiale, carat, highline, tekna, feline, avus, luxe, luxury, vignale, inscription, fascination, xcellence, hse, roland garros, rivoli, baccara, autobiography',
  },
  sporty: {
    prior: 0.07,
    words:
      'gt line, s line, r line, st line, rs line, n line, gs line, amg line, m sport, pack m, m paket, esprit alpine, fr, r dynamic, r design, gr sport, veloce, monte carlo',
  },
  gt: { prior: 0.07, words: 'gt, gtd, gte, gts' },
  performance: { prior: 0.1, words: 'amg, rs, gti, opc, competition, quadrifoglio, svr, trophy, nismo, sti' },
  raised: { prior: 0.08, words: 'stepway, allroad, alltrack, cross country, crossway' },
  fourWheelDrive: { prior: 0.05, words: '4x4, 4wd, awd, quattro, xdrive, 4matic, 4motion, all4, allgrip' },
  convertible: { prior: 0.15, words: 'cabriolet, cabrio, cab, cc, roadster, spider, spyder, convertible, decapotable, targa' },
  coupe: { prior: 0.08, words: 'coupe' },
  estate: { prior: 0, words: 'break, sw, estate, touring, avant, variant, sports tourer, kombi' },
  long: { prior: 0.05, words: '7 places, 7pl, allspace, xl, maxi, long, l2h1, l2h2, l3h2' },
  minibus: { prior: 0.2, words: '9 places, 8 places, 9pl, minibus, passenger' },
  tipper: { prior: 0.2, words: 'benne, 20m3, frigorifique' },
  twoSeater: { prior: -0.2, words: 'societe, ste, affaire, commerciale, entreprise' },
  panelVan: { prior: -0.08, words: 'utilitaire, fourgon, fourgonnette, vu, fgn, kasten, van' },
  sunroof: { prior: 0.03, words: 'pano, panorama, panoramique, toit ouvrant, sunroof' },
  leather: { prior: 0.02, words: 'cuir, leather, leder' },
  facelift: { prior: 0.03, words: 'phase 2, phase ii, ph2, restylee, facelift, lci' },
  tradeOnly: { prior: -0.25, words: 'export, marchand, marchands, dans l etat, en l etat' },
  inspected: { prior: 0.02, words: 'ct ok, ct vierge, controle technique ok' },
  oneOwner: { prior: 0.04, words: '1ere main, 1er main, 1 main, premiere main, one owner' },
  integralCamper: { prior: 0, words: 'integral' },
};
