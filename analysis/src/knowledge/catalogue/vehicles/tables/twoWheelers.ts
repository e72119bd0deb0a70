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
FZ6*, fazer 600, fazer, fzs 600 | motorbike | 1998-2010 95hp 7200
FZ8* | motorbike | 2010-2016 106hp 8600
FZ1*, fazer 1000 | motorbike | 2001-2015 150hp 10800
XJ6, diversion, xj 600 | motorbike | 1992-2016 75hp 6300
XJR 1300*, xjr | motorbike | 1999-2016 100hp 10000
FJR 1300*, fjr | motorbike | 2001-2020 145hp 16500
YBR 125*, ybr, ys 125 | motorbike | 2005-2020 10hp 2800
DT 125, dtr 125, dtmx, dt 50 | motorbike | 1977-2008 14hp =2500
XT 600, xt 660 | motorbike | 1984-2016 46hp 6300
YZ 125*, yz, yz 250 | motorbike | 1995 36hp 7000
YZF 250*, yzf 450, wr 250, wr 450, wrf | motorbike | 2001 48hp 8300
Virago, dragstar, xvs | cruiser | 1988-2012 40hp 5200
TDM 900*, tdm 850, tdm | motorbike | 1991-2013 84hp 9300
WR 125*, xt 125 | motorbike | 2005-2017 14hp 4100
TZR 50*, tzr | motorbike | 1997-2016 5hp 3200
XV 950, midnight star | cruiser | 2009-2020 52hp 8500
Banshee, blaster | quad | 1988-2007 30hp =3800
PW 50*, piwi | motorbike | 1985 3hp 1800
TMAX*, tmax 500, tmax 530, tmax 560 | prized scooter | 500 2001 44hp 10500 | 530 2012 46hp 12800 | 560 2020 48hp 15000
XMAX 125*, xmax | scooter | 2006 14hp 4400 | 2018 12hp 5400
XMAX 300*, xmax 250, xmax 400 | scooter | 2005 28hp 6300
NMAX* | scooter | 2015 12hp 3500
Tricity* | scooter | 2014 12hp 4600
Majesty | scooter | 1998-2013 14hp 3900
BW's, aerox, neos, slider | scooter | 1990 4hp 2500
Raptor, yfm, yfz | quad | 2001 45hp 9500
Grizzly, kodiak | quad | 1998 45hp 10500

# Honda
CB125R*, cb 125 | motorbike | 2018 15hp 4800
CB125F*, cbf 125, cg 125 | motorbike | 1995 11hp 2700
CBR 125* | motorbike | 2004-2017 13hp 3900
MSX 125*, monkey, dax | motorbike | 2013 10hp 4200
Varadero 125*, varadero | motorbike | 2001-2015 15hp 5000
Varadero 1000* | motorbike | 1999-2012 94hp 11000
CB500F*, cb 500, cbf 500, hornet 500 | motorbike | 1993-2008 57hp 5500 | 2013 48hp 6500
CB500X*, nx 500 | motorbike | 2013 48hp 7100
CBR500R*, cbr 500 | motorbike | 2013 48hp 7100
CB650R*, cb650f, cb 650 | motorbike | 2014 90hp 7500 | 2019 95hp 8600
CBR650R*, cbr 650 | motorbike | 2014 92hp 9400
Hornet 600*, hornet, cb 600 | motorbike | 1998-2013 98hp 7400
Hornet 750*, cb 750 | motorbike | 1992-2003 73hp 7000 | 2023 92hp 8100
CBF 600*, cbf | motorbike | 2004-2013 78hp 6900
CB1000R*, cb 1000, cbf 1000 | motorbike | 2006 130hp 11500
CBR 600*, cbr | motorbike | 1991 100hp 8800 | 2003 120hp 11000
CBR 1000*, fireblade, cbr 900 | motorbike | 1992 160hp 13500 | 2017 200hp 22000
NC750*, nc 700 | motorbike | 2012 55hp 8300
Transalp* | motorbike | 1987-2012 55hp 7400 | 2023 92hp 10900
Africa Twin*, crf 1000, crf 1100 | motorbike | 1988-2003 60hp =5500 | 2016 100hp 15500
CRF 250*, crf 300, crf 450, crf | motorbike | 2002 40hp 7500
VFR 800*, vfr | motorbike | 1990-2020 106hp 11500
Deauville, ntv | motorbike | 1998-2013 60hp 8300
NT1100*, pan european | motorbike | 1990 105hp 14000
CB1300*, cb 1100 | motorbike | 2003-2020 100hp 11500
Crossrunner*, crosstourer | motorbike | 2011-2020 115hp 13000
CL500 | motorbike | 2023 46hp 6800
Dominator, fmx 650 | motorbike | 1988-2008 42hp 5800
Rebel 1100*, cmx 1100 | motorbike | 2021 87hp 11500
TRX | quad | 1999 35hp 8500
Goldwing*, gl 1800 | cruiser | 1988 110hp 20000 | 2018 126hp 34000
Rebel 500, cmx 500, rebel | motorbike | 2017 46hp 6900
Shadow | cruiser | 1988-2016 35hp 5000
PCX* | scooter | 2010 12hp 3400
Forza 125*, forza | scooter | 2015 15hp 5400
Forza 350*, forza 300, adv 350 | scooter | 2013 29hp 6500
Forza 750*, integra | scooter | 2012 58hp 11500
X-ADV* | prized scooter | 2017 58hp 14000
SH 125, sh, swing | scooter | 2001 13hp 3800
Vision | scooter | 2011 8hp 2400

# Kawasaki, kawa | motorbike
Z125, ninja 125 | motorbike | 2019 15hp 5000
Z400, z500, z300 | motorbike | 2015 45hp 6200
Z650* | motorbike | 2017 68hp 7500
Z750* | motorbike | 2004-2012 106hp 7800
Z800* | motorbike | 2013-2016 113hp 9000
Z900* | motorbike | 2017 125hp 10200
Z900RS* | motorbike | 2018 111hp 13200
Z1000* | motorbike | 2003 125hp 10200 | 2010-2020 140hp 12700
Ninja 400, ninja 300, ninja 250, ninja 500 | motorbike | 2008 42hp 6000
Ninja 650, ninja | motorbike | 2017 68hp 8200
Ninja 1000, z1000sx | motorbike | 2011 142hp 14000
ZX-6R*, zx6, 636 | motorbike | 1995 125hp 10800
ZX-10R*, zx10 | motorbike | 2004 195hp 16500
ER-6*, er6n, er6f | motorbike | 2006-2016 72hp 6400
ER-5 | motorbike | 1997-2006 50hp 5000
Versys 650*, versys | motorbike | 2007 66hp 8400
Versys 1000* | motorbike | 2012 120hp 14000
ZZR 1400*, zzr, gtr 1400 | motorbike | 2006-2020 190hp 15500
Z H2 | motorbike | 2020 200hp 19000
ZR-7, zephyr | motorbike | 1991-2004 74hp 6300
KLE 500, klr 650 | motorbike | 1991-2007 46hp 5300
KFX, kvf | quad | 2003 42hp 8500
Vulcan, vn | cruiser | 1995 60hp 7000
W800, w650 | cruiser | 1999 48hp 8500
KX 250, kx, kxf | motorbike | 1995 42hp 7500

# Suzuki
Bandit 600*, bandit 650, bandit, gsf | motorbike | 1995-2015 80hp 6200
Bandit 1200*, bandit 1250 | motorbike | 1996-2016 98hp 8400
SV 650*, sv, svs | motorbike | 1999 72hp 6300 | 2016 75hp 7000
Gladius, sfv | motorbike | 2009-2016 72hp 6300
GSR 600*, gsr | motorbike | 2006-2011 98hp 7200
GSR 750* | motorbike | 2011-2016 106hp 8300
GSX-S 750*, gsxs | motorbike | 2017-2021 114hp 9000
GSX-S 1000*, gsxs 950 | motorbike | 2015 150hp 12800
GSX-S 125*, gsxr 125 | motorbike | 2017 15hp 4600
GSX-8S*, gsx 8r | motorbike | 2023 83hp 9200
GSX-R 600*, gsxr 750, gsxr | motorbike | 1992-2017 130hp 11000
GSX-R 1000* | motorbike | 2001 185hp 14500
Hayabusa* | motorbike | 1999 190hp 15500
V-Strom 650*, v strom, dl 650 | motorbike | 2004 69hp 8400
V-Strom 1000*, v strom 1050, v strom 800 | motorbike | 2002 100hp 12500
GS 500, gse 500 | motorbike | 1989-2008 47hp 4500
GSX-F, gsx 750 | motorbike | 1990-2012 85hp 7000
DR 650, dr 350, freewind | motorbike | 1990-2003 42hp 5500
Address | scooter | 2015 9hp 2300
LTZ 400*, ltz, ltr 450, kingquad | quad | 2003 38hp 7800
Van Van, gn 125 | motorbike | 1992-2017 12hp 3600
Intruder, marauder | cruiser | 1990-2016 50hp 5500
RM-Z, rm 125, drz | motorbike | 1995 42hp 7000
Burgman 125*, burgman | scooter | 2002 12hp 4000
Burgman 400*, burgman 650 | scooter | 1999 40hp 8000

# BMW
G 310, g310r, g310gs | motorbike | 2017 34hp 6000
F 650, f650gs, f700gs | motorbike | 1994-2018 60hp 8300
F 750 GS*, f750 | motorbike | 2018-2024 77hp 11500
F 800, f800r, f800gs | motorbike | 2006 86hp 10300
F 850 GS*, f850, f900gs | motorbike | 2018 95hp 14000
F 900, f900r, f900xr | motorbike | 2020 105hp 11200
R 1150 GS*, r1100gs, gs 1150 | motorbike | 1994-2005 85hp 12000
R 1200 GS*, gs 1200 | motorbike | 2004 105hp 15000 | 2013-2018 125hp 18500
R 1250 GS*, gs 1250 | motorbike | 2019-2024 136hp 22000
R 1300 GS*, gs 1300 | motorbike | 2023 145hp 25000
R 1200 RT*, rt 1200, r1150rt, r1100rt | motorbike | 1996 95hp 14000 | 2005-2018 115hp 18500
R 1250 RT*, rt 1250 | motorbike | 2019 136hp 23000
R 1200 R*, r1250r, r1150r, r1250rs | motorbike | 2001 115hp 14500
R nineT*, nine t | motorbike | 2014 110hp 16000
S 1000 RR* | motorbike | 2009 200hp 20500
S 1000 R*, s1000xr | motorbike | 2014 165hp 17500
K 1600, k1300, k1200 | motorbike | 1997 140hp 17000 | 2011 160hp 26000
C 650, c600, c evolution, ce 04 | scooter | 2012 55hp 12500
C 400 | scooter | 2018 34hp 8300

# Ducati | motorbike
Monster, mostro | motorbike | 1993 80hp 8800 | 2014 110hp 12200
Scrambler | motorbike | 2015 73hp 10200
Multistrada* | motorbike | 2003 90hp 12500 | 2010 155hp 20500
Panigale* | motorbike | 2012 190hp 23500
Streetfighter | motorbike | 2009 180hp 20500
DesertX* | motorbike | 2022 110hp 17000
SuperSport | motorbike | 2017 110hp 14000
Hypermotard* | motorbike | 2007 110hp 13500
Diavel*, xdiavel | motorbike | 2011 160hp 22000
848, 1098, 1198, 749, 999 | motorbike | 2003-2013 140hp 16000

# KTM | motorbike
Duke 125*, rc 125, duke | motorbike | 2011 15hp 5000
Duke 390*, rc 390, adventure 390 | motorbike | 2013 44hp 6200
Duke 690* | motorbike | 2008-2019 70hp 8400
Duke 790*, duke 890, duke 990 | motorbike | 2018 110hp 10500
Super Duke*, 1290 super duke | motorbike | 2005 170hp 17500
Adventure 790, adventure 890 | motorbike | 2019 100hp 13800
Super Adventure, adventure 1290, adventure 1190, adventure 990 | motorbike | 2006 150hp 17500
SMC 690*, smcr | motorbike | 2008 70hp 11000
EXC, excf | motorbike | 2000 45hp 9500
SX, sxf | motorbike | 2000 45hp 8300

# Triumph | motorbike
Street Triple* | prized motorbike | 2007 106hp 8600 | 2017 120hp 11500
Speed Triple* | motorbike | 1997 130hp 11800 | 2016 160hp 16500
Trident | motorbike | 2021 81hp 8600
Bonneville, t100, t120, bobber | cruiser | 2001 65hp 8500 | 2016 75hp 12500
Street Twin*, speed twin, thruxton, scrambler | motorbike | 2004 75hp 11800
Speed 400, scrambler 400 | motorbike | 2024 40hp 6200
Tiger 800, tiger 900, tiger | motorbike | 2010 95hp 13000
Tiger 1200, tiger explorer | motorbike | 2012 140hp 19500
Tiger Sport, tiger 660, tiger 1050 | motorbike | 2007 95hp 10300
Rocket 3, rocket iii | motorbike | 2004 142hp 18500 | 2020 167hp 24500
Daytona | motorbike | 1997 120hp 11000

# Harley-Davidson, harley | cruiser
Sportster 883*, 883, iron, sportster | cruiser | 1986-2021 52hp 9000
Sportster 1200*, forty eight, xl 1200 | cruiser | 1988-2021 67hp 11200
Sportster S*, nightster | motorbike | 2021 105hp 16500
Softail*, fat boy, breakout, heritage | cruiser | 1990 70hp 17500 | 2018 90hp 23000
Dyna, street bob, fat bob, low rider | cruiser | 1991 78hp 14500
Street Glide*, road glide, electra glide, road king | cruiser | 1990 75hp 20000 | 2017 92hp 30000
V-Rod*, night rod | cruiser | 2002-2017 120hp 16500

# Indian | cruiser
Scout | cruiser | 2015 95hp 14500

# Aprilia | motorbike
RS 125, tuono 125, rs4, sx 125 | motorbike | 1995 15hp 5000
RS 50, sx 50, rx 50 | motorbike | 1995 5hp 3400
RS 660, tuono 660, tuareg | motorbike | 2020 95hp 11500
RSV4*, rsv, tuono | motorbike | 1998 130hp 13000 | 2011 185hp 19000
Shiver, dorsoduro | motorbike | 2007-2021 95hp 8600
SR 50, sr | scooter | 1995 4hp 2400
SR GT | scooter | 2022 15hp 4200

# Moto Guzzi, guzzi | motorbike
V7 | motorbike | 2008 55hp 9200
V85 TT, v85 | motorbike | 2019 78hp 12500

# Royal Enfield | motorbike
Interceptor, continental gt, super meteor | motorbike | 2018 47hp 7200
Himalayan | motorbike | 2018 30hp 5400
Meteor, classic, bullet, hunter, hntr | motorbike | 2008 22hp 5000

# Husqvarna | motorbike
Svartpilen*, vitpilen | motorbike | 2018 44hp 6400
701 | motorbike | 2016 74hp 11500
TE, fe, fc, tc | motorbike | 2005 45hp 10000

# Benelli | motorbike
TRK 502*, trk | motorbike | 2017 48hp 6700
Leoncino* | motorbike | 2017 47hp 6000

# CFMoto | motorbike
450 MT, 450 sr, 450 nk, 650 nk, 650 mt | motorbike | 2017 48hp 6200
CForce* | quad | 2014 38hp 7200

# MV Agusta | motorbike
Brutale, dragster, f3 | motorbike | 2003 135hp 15500

# Mash | motorbike
Seventy, black seven, fifty | motorbike | 2012 11hp 2400

# Beta | motorbike
RR 50 | motorbike | 2005 5hp 3400
RR 300, rr 250, xtrainer | motorbike | 2010 45hp 9000

# Sherco | motorbike
SM 50, se 50 | motorbike | 2008 5hp 3600

# Derbi | motorbike
Senda*, drd | motorbike | 1995-2022 5hp 3000

# Rieju | motorbike
MRT | motorbike | 2009 5hp 3400

# Fantic | motorbike
Caballero | motorbike | 2018 40hp 6800
XM 50, xe 50 | motorbike | 2018 5hp 3900

# GasGas | motorbike
EC | motorbike | 2000 45hp 8500
TXT | motorbike | 2000 20hp 6500

# Voge | motorbike
525 DSX, 500 ds, 500 r | motorbike | 2020 47hp 6200
900 DSX | motorbike | 2024 95hp 9900

# Zontes | motorbike

# Orcal | motorbike
Astor, sirio | motorbike | 2015 11hp 2700

# Skyteam | motorbike

# YCF | motorbike

# Vespa, piaggio vespa | scooter
Vespa* | scooter | 1996 8hp 4200
Primavera 125, sprint 125 | scooter | 2014 11hp 5200
Primavera 50, sprint 50, primavera, sprint | scooter | 2014 4hp 4000
GTS 125, gts | scooter | 2005 14hp 5700
GTS 300, gts 250 | scooter | 2005 23hp 6800
LX, et4, et2 | scooter | 1996-2014 8hp 3500
PX | scooter | 1977-2016 8hp =3300

# Piaggio | scooter
MP3, mp3 500, mp3 530, mp3 400 | scooter | 2007 40hp 9000 | 2018 44hp 11200
MP3 300, mp3 250, mp3 125 | scooter | 2006 24hp 7000
Zip | scooter | 1996 4hp 1800
Typhoon, nrg | scooter | 1994-2020 4hp 2100
Liberty, fly | scooter | 1998 6hp 2500
Medley, beverly | scooter | 2002 18hp 4300
X9, x8, x10, x evo | scooter | 2000-2017 15hp 4400

# Peugeot
Kisbee* | scooter | 2010 4hp 1900
Django | scooter | 2014 7hp 3200
Tweet | scooter | 2010 7hp 2300
Speedfight*, trekker, ludix, vivacity, streetzone | scooter | 1997 4hp 2100
Satelis*, citystar, pulsion | scooter | 2006 15hp 4400
Metropolis | scooter | 2013 36hp 8800
103 | scooter | 1971-2006 3hp =950

# MBK, motobecane | scooter
Booster, spirit, stunt | scooter | 1990-2018 4hp =900
Nitro, ovetto | scooter | 1997-2018 4hp 2400
51, av88 | scooter | 1960-2002 3hp =950

# Solex, velosolex | scooter
Solex 3800*, solex | scooter | 1960-1988 1hp =550

# Kymco | scooter
Agility, like | scooter | 2005 6hp 2000
Downtown, x town, dink | scooter | 2000 15hp 4300
AK 550* | scooter | 2017 53hp 10500
MXU, maxxer | quad | 2005 25hp 6000

# Sym | scooter
Orbit, fiddle, crox, jet, symphony, mio | scooter | 2005 6hp 2000
GTS, joymax, cruisym | scooter | 2006 15hp 4200

# Gilera | scooter
Runner, stalker | scooter | 1997-2018 5hp 2500
SMT, rcr | motorbike | 2003-2021 5hp 2900

# Niu | scooter
NQi, mqi, uqi | electric scooter | 2016 4hp 2600

# Super Soco | scooter

# Keeway | scooter

# Polaris | quad
Sportsman | quad | 2000 45hp 10000
RZR | quad | 2008 100hp 22000

# Can-Am | quad
Outlander, renegade | quad | 2004 60hp 13000
Spyder, ryker | motorbike | 2008 100hp 21000

# Hytrack | quad

# TGB | quad
`;
