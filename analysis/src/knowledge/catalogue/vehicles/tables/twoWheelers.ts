/** Motorbikes, scooters and quads. Model-labelled; parseTable.ts gives the format. */
export const TWO_WHEELERS = `
# Yamaha, yam | motorbike
MT-125* | motorbike | 2014 15hp 5200
MT-03* | motorbike | 2006 42hp 6000
MT-07* | motorbike | 2014 75hp 6700 | 2021 73hp 7800
MT-09* | prized motorbike | 2013 115hp 9200 | 2021 119hp 10800
MT-10* | motorbike | 2016 162hp 15500
Tracer 700*, tracer 7, mt07 tracer | motorbike | 2016 74hp 9200
Tracer 900*, tracer 9, tracer, mt09 tracer | motorbike | 2015 115hp 11000 | 2021 119hp 13800
Ténéré 700*, tenere, xtz 700 | motorbike | 2019 73hp 11200
Super Ténéré*, xtz 1200 | motorbike | 2010-2020 112hp 15000
XSR 125* | motorbike | 2021 15hp 5100
XSR 700*, xsr | motorbike | 2016 74hp 8400
XSR 900* | motorbike | 2016 117hp 11000
YZF-R125*, yzf 125, r125 | motorbike | 2008 15hp 5200
R3, yzf r3 | motorbike | 2015 42hp 6400
R6, yzf r6 | motorbike | 1999 120hp 10800 | 2017-2020 118hp 15000
R7, yzf r7 | motorbike | 2021 73hp 9900
R1, yzf r1 | motorbike | 1998 170hp 14000 | 2015 200hp 20500
FZ6* / Fazer 600*, fazer, fzs 600 | motorbike | 1998-2010 95hp 7200
FZ8* | motorbike | 2010-2016 106hp 8600
FZ1*, fazer 1000 | motorbike | 2001-2015 150hp 10800
XJ6 / Diversion, xj 600 | motorbike | 1992-2016 75hp 6300
XJR 1300*, xjr | motorbike | 1999-2016 100hp 10000
FJR 1300*, fjr | motorbike | 2001-2020 145hp 16500
YBR 125*, ybr, ys 125 | motorbike | 2005-2020 10hp 2800
DT 125, dtr 125, dtmx | motorbike | 1977-2008 14hp =2500
XT 600 / XT 660 | motorbike | 1984-2016 46hp 6300
YZ*, yz 125, yz 250 | motorbike | 1995 36hp 125cc 6800
YZF 250* / YZF 450* / WR 250*, wrf / WR 450* | motorbike | 2001 48hp 8300
Virago / Dragstar*, xvs | cruiser | 1988-2012 40hp 650cc 5200
TDM*, tdm 850, tdm 900 | motorbike | 1991-2013 84hp 9300
WR 125* / XT 125* | motorbike | 2005-2017 14hp 4100
TZR 50*, tzr / DT 50 | motorbike | 1997-2016 5hp 3200
XV 950 / Midnight Star | cruiser | 2009-2020 52hp 8500
Banshee | quad | 1988-2007 45hp =6500
Blaster | quad | 1988-2007 17hp =2200
PW 50*, piwi | prized motorbike | 1985 3hp 1800
TMAX*, tmax 500, tmax 530, tmax 560 | prized scooter | 500 2001 44hp 10500 | 530 2012 46hp 12800 | 560 2020 48hp 15000
XMAX 125*, xmax | scooter | 2006 14hp 4400 | 2018 12hp 5400
XMAX 250* / XMAX 300* / XMAX 400* | scooter | 2005 28hp 6300
NMAX* | scooter | 2015 12hp 3500
Tricity* | scooter | 2014 12hp 4600
Majesty | scooter | 1998-2013 14hp 3900
BW's / Aerox / Neo's / Slider | scooter | 1990 4hp 2500
Raptor, yfm | prized quad | 2001 45hp 700cc 10000
YFZ | prized quad | 2004 45hp 10500
Grizzly / Kodiak | quad | 1998 45hp 700cc 11500

# Honda
CB125R*, cb 125 | motorbike | 2018 15hp 4800
CB125F* / CBF 125* / CG 125* | motorbike | 1995 11hp 2700
CBR 125* | motorbike | 2004-2017 13hp 3900
MSX 125* / Monkey / Dax | motorbike | 2013 10hp 4200
Varadero 125*, varadero | motorbike | 2001-2015 15hp 5000
Varadero 1000* | motorbike | 1999-2012 94hp 11000
CB500F*, cb 500, cbf 500, hornet 500 | motorbike | 1993-2008 57hp 5500 | 2013 48hp 6500
CB500X* / NX500* | motorbike | 2013 48hp 7100
CBR500R*, cbr 500 | motorbike | 2013 48hp 7100
CB650R*, cb 650 / CB650F* | motorbike | 2014 90hp 7500 | 2019 95hp 8600
CBR650R*, cbr 650 | motorbike | 2014 92hp 9400
Hornet 600*, hornet, cb 600 | motorbike | 1998-2013 98hp 7400
Hornet 750* / CB 750* | motorbike | 1992-2003 73hp 7000 | 2023 92hp 8100
CBF 600*, cbf | motorbike | 2004-2013 78hp 6900
CB1000R*, cb 1000 / CBF 1000* | motorbike | 2006 130hp 11500
CBR 600*, cbr | motorbike | 1991 100hp 8800 | 2003 120hp 11000
CBR 1000*, fireblade / CBR 900* | motorbike | 1992 160hp 13500 | 2017 200hp 22000
NC 700* / NC 750* | motorbike | 2012 55hp 8300
Transalp* | motorbike | 1987-2012 55hp 7400 | 2023 92hp 10900
Africa Twin*, crf 1000, crf 1100 | motorbike | 1988-2003 60hp =5500 | 2016 100hp 15500
CRF*, crf 250, crf 300, crf 450 | motorbike | 2002 40hp 300cc 7300
VFR 800*, vfr | motorbike | 1990-2020 106hp 11500
Deauville, ntv | motorbike | 1998-2013 60hp 8300
NT1100* / Pan European* | motorbike | 1990 105hp 14000
CB1300* / CB1100* | motorbike | 2003-2020 100hp 11500
Crossrunner* / Crosstourer* | motorbike | 2011-2020 115hp 13000
CL500 | motorbike | 2023 46hp 6800
Dominator / FMX 650 | motorbike | 1988-2008 42hp 5800
Rebel 1100*, cmx 1100 | motorbike | 2021 87hp 11500
TRX | quad | 1999 35hp 8500
Goldwing*, gl 1800 | cruiser | 1988 110hp 20000 | 2018 126hp 34000
Rebel 500, cmx 500, rebel | motorbike | 2017 46hp 6900
Shadow | cruiser | 1988-2016 35hp 600cc 5000
PCX* | scooter | 2010 12hp 3400
Forza 125*, forza | scooter | 2015 15hp 5400
Forza 350* / Forza 300* / ADV 350* | scooter | 2013 29hp 6500
Forza 750* / Integra | scooter | 2012 58hp 11500
X-ADV* | prized scooter | 2017 58hp 14000
SH 125, sh / S-Wing | scooter | 2001 13hp 3800
Vision | scooter | 2011 8hp 2400

# Kawasaki, kawa | motorbike
Z125 / Ninja 125 | motorbike | 2019 15hp 5000
Z300 / Z400 / Z500 | motorbike | 2015 45hp 6200
Z650* | motorbike | 2017 68hp 7500
Z750* | motorbike | 2004-2012 106hp 7800
Z800* | motorbike | 2013-2016 113hp 9000
Z900* | motorbike | 2017 125hp 10200
Z900RS* | motorbike | 2018 111hp 13200
Z1000* | motorbike | 2003 125hp 10200 | 2010-2020 140hp 12700
Ninja 250 / Ninja 300 / Ninja 400 / Ninja 500 | motorbike | 2008 42hp 6000
Ninja 650, ninja | motorbike | 2017 68hp 8200
Ninja 1000, z1000sx | motorbike | 2011 142hp 14000
ZX-6R*, zx6, 636 | motorbike | 1995 125hp 10800
ZX-10R*, zx10 | motorbike | 2004 195hp 16500
ER-6*, er6n, er6f | motorbike | 2006-2016 72hp 6400
ER-5 | motorbike | 1997-2006 50hp 5000
Versys 650*, versys | motorbike | 2007 66hp 8400
Versys 1000* | motorbike | 2012 120hp 14000
ZZR 1400*, zzr / GTR 1400* | motorbike | 2006-2020 190hp 15500
Z H2 | motorbike | 2020 200hp 19000
ZR-7 / Zephyr | motorbike | 1991-2004 74hp 6300
KLE 500 / KLR 650 | motorbike | 1991-2007 46hp 5300
KFX / KVF | quad | 2003 42hp 8500
Vulcan, vn | cruiser | 1995 60hp 800cc 7000
W800 / W650 | cruiser | 1999 48hp 8500
KX, kx 250, kxf | motorbike | 1995 42hp 250cc 7500

# Suzuki
Bandit 600*, bandit, gsf / Bandit 650* | motorbike | 1995-2015 80hp 6200
Bandit 1200* / Bandit 1250* | motorbike | 1996-2016 98hp 8400
SV 650*, sv, svs | motorbike | 1999 72hp 6300 | 2016 75hp 7000
Gladius, sfv | motorbike | 2009-2016 72hp 6300
GSR 600*, gsr | motorbike | 2006-2011 98hp 7200
GSR 750* | motorbike | 2011-2016 106hp 8300
GSX-S 750*, gsxs | motorbike | 2017-2021 114hp 9000
GSX-S 1000* / GSX-S 950* | motorbike | 2015 150hp 12800
GSX-S 125* / GSX-R 125* | motorbike | 2017 15hp 4600
GSX-8S* / GSX-8R* | motorbike | 2023 83hp 9200
GSX-R 600*, gsxr / GSX-R 750* | motorbike | 1992-2017 130hp 11000
GSX-R 1000* | motorbike | 2001 185hp 14500
Hayabusa* | motorbike | 1999 190hp 15500
V-Strom 650*, v strom, dl 650 | motorbike | 2004 69hp 8400
V-Strom 800* / V-Strom 1000* / V-Strom 1050* | motorbike | 2002 100hp 12500
GS 500, gse 500 | motorbike | 1989-2008 47hp 4500
GSX-F, gsx 750 | motorbike | 1990-2012 85hp 7000
DR 350 / DR 650 / Freewind | motorbike | 1990-2003 42hp 5500
Address | scooter | 2015 9hp 2300
LTZ 400*, ltz / LTR 450* / KingQuad* | quad | 2003 38hp 7800
Van Van | motorbike | 1992-2017 12hp 3600
GN 125 | motorbike | 1992-2007 11hp 2200
Intruder / Marauder | cruiser | 1990-2016 50hp 800cc 5000
RM-Z / RM, rm 125 / DR-Z | motorbike | 1995 42hp 250cc 7300
Burgman 125*, burgman | scooter | 2002 12hp 4000
Burgman 400* / Burgman 650* | scooter | 1999 40hp 8000

# BMW
G 310, g310r, g310gs | motorbike | 2017 34hp 6000
F 650, f650gs / F 700 GS | motorbike | 1994-2018 60hp 8300
F 750 GS*, f750 | motorbike | 2018-2024 77hp 11500
F 800, f800r, f800gs | motorbike | 2006 86hp 10300
F 850 GS*, f850 / F 900 GS* | motorbike | 2018 95hp 14000
F 900, f900r, f900xr | motorbike | 2020 105hp 11200
R 1150 GS*, gs 1150 / R 1100 GS* | motorbike | 1994-2005 85hp 12000
R 1200 GS*, gs 1200 | motorbike | 2004 105hp 15000 | 2013-2018 125hp 18500
R 1250 GS*, gs 1250 | motorbike | 2019-2024 136hp 22000
R 1300 GS*, gs 1300 | motorbike | 2023 145hp 25000
R 1200 RT*, rt 1200 / R 1150 RT* / R 1100 RT* | motorbike | 1996 95hp 14000 | 2005-2018 115hp 18500
R 1250 RT*, rt 1250 | motorbike | 2019 136hp 23000
R 1150 R* / R 1200 R* / R 1250 R* / R 1250 RS* | motorbike | 2001 115hp 14500
R nineT*, nine t | motorbike | 2014 110hp 16000
S 1000 RR* | motorbike | 2009 200hp 20500
S 1000 R* / S 1000 XR* | motorbike | 2014 165hp 17500
K 1200 / K 1300 / K 1600 | motorbike | 1997 140hp 17000 | 2011 160hp 26000
C 600 / C 650 / C evolution / CE 04 | scooter | 2012 55hp 12500
C 400 | scooter | 2018 34hp 8300

# Ducati | motorbike | 1.3
Monster, mostro | motorbike | 1993 80hp 8800 | 2014 110hp 12200
Scrambler | motorbike | 2015 73hp 10200
Multistrada* | motorbike | 2003 90hp 12500 | 2010 155hp 20500
Panigale* | motorbike | 2012 190hp 23500
Streetfighter | motorbike | 2009 180hp 20500
DesertX* | motorbike | 2022 110hp 17000
SuperSport | motorbike | 2017 110hp 14000
Hypermotard* | motorbike | 2007 110hp 13500
Diavel*, xdiavel | motorbike | 2011 160hp 22000
749 / 848 / 999 / 1098 / 1198 | motorbike | 2003-2013 140hp 16000

# KTM | motorbike
Duke 125*, duke / RC 125* | motorbike | 2011 15hp 5000
Duke 390* / RC 390* / Adventure 390* | motorbike | 2013 44hp 6200
Duke 690* | motorbike | 2008-2019 70hp 8400
Duke 790* / Duke 890* / Duke 990* | motorbike | 2018 110hp 10500
Super Duke*, 1290 super duke | motorbike | 2005 170hp 17500
Adventure 790 / Adventure 890 | motorbike | 2019 100hp 13800
Super Adventure, adventure 1290 / Adventure 1190 / Adventure 990 | motorbike | 2006 150hp 17500
SMC 690*, smcr | motorbike | 2008 70hp 11000
EXC, excf | motorbike | 2000 45hp 9500
SX, sxf | motorbike | 2000 45hp 200cc 8300

# Triumph | motorbike
Street Triple* | prized motorbike | 2007 106hp 8600 | 2017 120hp 11500
Speed Triple* | motorbike | 1997 130hp 11800 | 2016 160hp 16500
Trident | motorbike | 2021 81hp 8600
Bonneville, t100, t120, bobber | cruiser | 2001 65hp 8500 | 2016 75hp 12500
Street Twin* / Speed Twin* / Thruxton* / Scrambler | motorbike | 2004 75hp 11800
Speed 400 / Scrambler 400 | motorbike | 2024 40hp 6200
Tiger 800, tiger / Tiger 900 | motorbike | 2010 95hp 13000
Tiger 1200, tiger explorer | motorbike | 2012 140hp 19500
Tiger Sport, tiger 660, tiger 1050 | motorbike | 2007 95hp 10300
Rocket 3, rocket iii | motorbike | 2004 142hp 18500 | 2020 167hp 24500
Daytona | motorbike | 1997 120hp 11000

# Harley-Davidson, harley | cruiser
Sportster 883*, 883, iron, sportster | cruiser | 1986-2021 52hp 9000
Sportster 1200*, forty eight, xl 1200 | cruiser | 1988-2021 67hp 11200
Sportster S* / Nightster* | motorbike | 2021 105hp 16500
Softail*, fat boy, breakout, heritage | cruiser | 1990 70hp 17500 | 2018 90hp 23000
Dyna, street bob, fat bob, low rider | cruiser | 1991 78hp 14500
Street Glide* / Road Glide* / Electra Glide* / Road King* | cruiser | 1990 75hp 20000 | 2017 92hp 30000
V-Rod*, night rod | cruiser | 2002-2017 120hp 16500

# Indian | cruiser
Scout | cruiser | 2015 95hp 14500

# Aprilia | motorbike
RS 125, rs4 / Tuono 125 / SX 125 | motorbike | 1995 15hp 5000
RS 50 / SX 50 / RX 50 | motorbike | 1995 5hp 3400
RS 660 / Tuono 660 / Tuareg | motorbike | 2020 95hp 11500
RSV4*, rsv / Tuono* | motorbike | 1998 130hp 13000 | 2011 185hp 19000
Shiver / Dorsoduro* | motorbike | 2007-2021 95hp 8600
SR 50, sr | scooter | 1995 4hp 2400
SR GT | scooter | 2022 15hp 4200

# Moto Guzzi, guzzi | motorbike
V7 | motorbike | 2008 55hp 9200
V85 TT, v85 | motorbike | 2019 78hp 12500

# Royal Enfield | motorbike
Interceptor / Continental GT / Super Meteor | motorbike | 2018 47hp 7200
Himalayan | motorbike | 2018 30hp 5400
Meteor / Classic / Bullet / HNTR, hunter | motorbike | 2008 22hp 5000

# Husqvarna | motorbike
Svartpilen* / Vitpilen* | motorbike | 2018 44hp 6400
701 | motorbike | 2016 74hp 11500
TE / FE / TC / FC | motorbike | 2005 45hp 10000

# Benelli | motorbike
TRK 502*, trk | motorbike | 2017 48hp 6700
Leoncino* | motorbike | 2017 47hp 6000

# CFMoto | motorbike
450 MT / 450 SR / 450 NK / 650 NK / 650 MT | motorbike | 2017 48hp 6200
CForce* | quad | 2014 38hp 550cc 7200

# MV Agusta | motorbike
Brutale / Dragster / F3 | motorbike | 2003 135hp 15500

# Mash | motorbike | 0.6
Seventy / Black Seven / Fifty | motorbike | 2012 11hp 2400

# Beta | motorbike
RR 50 | motorbike | 2005 5hp 3400
RR 250 / RR 300 / Xtrainer | motorbike | 2010 45hp 9000

# Sherco | motorbike
SM 50 / SE 50 | motorbike | 2008 5hp 3600

# Derbi | motorbike
Senda*, drd | motorbike | 1995-2022 5hp 3000

# Rieju | motorbike
MRT | motorbike | 2009 5hp 3400

# Fantic | motorbike
Caballero | motorbike | 2018 40hp 6800
XM 50 / XE 50 | motorbike | 2018 5hp 3900

# GasGas | motorbike
EC | motorbike | 2000 45hp 8500
TXT | motorbike | 2000 20hp 6500

# Voge | motorbike
525 DSX / 500 DS / 500 R | motorbike | 2020 47hp 6200
900 DSX | motorbike | 2024 95hp 9900

# Zontes | motorbike | 0.8

# Orcal | motorbike | 0.65
Astor / Sirio | motorbike | 2015 11hp 2700

# Brixton | motorbike | 0.7

# Hyosung | motorbike | 0.7

# Daelim | motorbike | 0.7

# Bullit, bluroc | motorbike | 0.65

# Magpower | motorbike | 0.6

# Skyteam | motorbike | 0.45

# YCF | motorbike | 0.45

# Vespa, piaggio vespa | scooter
Vespa* | scooter | 1996 8hp 100cc 4200
Primavera 125 / Sprint 125 | scooter | 2014 11hp 5200
Primavera 50, primavera / Sprint 50, sprint | scooter | 2014 4hp 4000
GTS 125, gts | scooter | 2005 14hp 5700
GTS 250 / GTS 300 | scooter | 2005 23hp 6800
LX / ET2 / ET4 | scooter | 1996-2014 8hp 80cc 3300
PX | scooter | 1977-2016 8hp =3300

# Piaggio | scooter
MP3, mp3 500, mp3 530, mp3 400 | scooter | 2007 40hp 9000 | 2018 44hp 11200
MP3 125 / MP3 250 / MP3 300 | scooter | 2006 24hp 7000
Zip | scooter | 1996 4hp 1800
Ciao | scooter | 1967-2006 2hp =750
Typhoon / NRG | scooter | 1994-2020 4hp 2100
Liberty / Fly | scooter | 1998 6hp 80cc 2300
Medley / Beverly | scooter | 2002 18hp 4300
X8 / X9 / X10 / X-Evo | scooter | 2000-2017 15hp 4400

# Peugeot
Kisbee* | scooter | 2010 4hp 1900
Django | scooter | 2014 7hp 80cc 3200
Tweet | scooter | 2010 7hp 80cc 2200
Speedfight* / Trekker / Ludix* / Vivacity* / Streetzone* | scooter | 1997 4hp 2100
Satelis* / Citystar* / Pulsion | scooter | 2006 15hp 4400
Metropolis | scooter | 2013 36hp 8800
103 | scooter | 1971-2006 3hp =950

# MBK, motobecane | scooter
Booster, spirit / Stunt | scooter | 1990-2018 4hp =900
Nitro / Ovetto | scooter | 1997-2018 4hp 2400
51 / AV88 | scooter | 1960-2002 3hp =950

# Solex, velosolex | scooter
Solex 3800*, solex | scooter | 1960-1988 1hp =550

# Kymco | scooter
Agility / Like | scooter | 2005 6hp 80cc 1900
Downtown / X-Town / Dink | scooter | 2000 15hp 4300
AK 550* | scooter | 2017 53hp 10500
MXU / Maxxer | quad | 2005 25hp 350cc 6000

# Sym | scooter
Orbit / Fiddle / Crox / Jet / Symphony / Mio | scooter | 2005 6hp 80cc 2000
GTS / Joymax / Cruisym | scooter | 2006 15hp 4200

# Gilera | scooter
Runner / Stalker | scooter | 1997-2018 5hp 2500
SMT / RCR | motorbike | 2003-2021 5hp 2900

# Niu | scooter
NQi / MQi / UQi | electric scooter | 2016 4hp 2600

# Super Soco | scooter

# TNT Motor | scooter | 0.6

# Baotian | scooter | 0.5

# Znen | scooter | 0.55

# Neco | scooter | 0.8

# Keeway | scooter | 0.7

# Polaris | quad
Sportsman | quad | 2000 45hp 10000
RZR | quad | 2008 100hp 22000

# Can-Am | quad
Outlander / Renegade | quad | 2004 60hp 13000
Spyder | motorbike | 2008 105hp 23000
Ryker | motorbike | 2019 70hp 12500

# Hytrack | quad | 0.75

# TGB | quad
`;
