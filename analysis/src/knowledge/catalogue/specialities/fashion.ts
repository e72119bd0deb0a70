/**
 * Model-labelled, January 2027.
 * `# kind`, then `brand, aliases | usual used price in euros`.
 */
export const FASHION_SPECIALITIES = `
# puffer-jacket
Uniqlo | 25
Jott | 50
~Aigle | 70
Napapijri | 70
Schott | 70
The North Face | 85
Ralph Lauren | 85
Lacoste | 85
Patagonia | 105
Woolrich | 130
Pyrenex | 140
Moncler | 420
Canada Goose | 430

# suit
The Kooples | 120
Hugo Boss | 125
Sandro | 130
Suitsupply | 150
De Fursac | 170

# leather-jacket
Oakwood | 65
Redskins | 75
Chevignon | 85
AllSaints | 130
Schott | 170

# football-shirt
Puma | 30
Nike | 35
Adidas | 35

# leggings
Gymshark | 17
Lululemon | 33
Alo Yoga | 35

# jumper
Ralph Lauren | 33
Saint James | 40
Eric Bompard | 65

# fleece
The North Face | 30
Patagonia | 55

# polo-shirt
Ralph Lauren | 20
Fred Perry | 22
Lacoste | 24

# wedding-dress
Cymbeline | 430
Pronovias | 500
Rosa Clará | 550
Rembo Styling | 750
Rime Arodaky | 1400
Laure de Sagazan | 1700

# boots
~Aigle | 42
Le Chameau | 75

# backpack
Eastpak | 20
Herschel | 25
Rains | 40
Cabaïa | 45

# suitcase
Delsey | 45
Samsonite | 75
Tumi | 220
Rimowa | 480
Louis Vuitton | 1700

# wallet
Montblanc | 110
Louis Vuitton | 260
Goyard | 420
Chanel | 450
Hermès | 480

# clutch
Louis Vuitton | 550
Hermès | 900
Chanel | 1200

# handbag
Desigual | 20
Liu Jo | 32
Guess | 33
Lancaster | 42
Fossil | 42
Lacoste | 42
Bimba y Lola | 45
Paul Marius | 45
Coccinelle | 55
Karl Lagerfeld | 60
Le Tanneur | 65
Mac Douglas | 65
Michael Kors | 70
Nat & Nin | 70
Longchamp | 75
Furla | 75
Kate Spade | 75
Gérard Darel | 80
Pinko | 85
Maje | 85
~Coach | 100
Sandro | 100
Marc Jacobs | 110
Tory Burch | 120
Lancel | 130
Ba&sh | 130
Zadig & Voltaire | 140
Sézane | 150
Jérôme Dreyfuss | 210
A.P.C. | 220
Isabel Marant | 230
Polène | 300
Louis Vuitton | 850

# sunglasses
Izipizi | 18
Ray-Ban | 60
Oakley | 65
Vuarnet | 75
Persol | 80
Cartier | 550

# bracelet
Pandora | 45

# watch
~Lip | 170
Gucci | 300
Mauboussin | 300
Dior | 700
Hermès | 1100
Montblanc | 1100
Louis Vuitton | 1600
Bulgari | 2000
Chanel | 2200

# scarf
Acne Studios | 110
Burberry | 130
Hermès | 180
Louis Vuitton | 230

# belt
Gucci | 170
Louis Vuitton | 240

# swimsuit
Vilebrequin | 55
Eres | 95

# trousers
Carhartt | 35

# jacket
Levi's | 30
Columbia | 35
The North Face | 50
Napapijri | 50
~Aigle | 50
Helly Hansen | 50
Lacoste | 50
Ralph Lauren | 60
Carhartt | 70
Patagonia | 75
Barbour | 110
Arc'teryx | 190
Stone Island | 230

# sweatshirt
Carhartt | 30
Stüssy | 55
~Supreme | 90
Stone Island | 100

# coat
Comptoir des Cotonniers | 55
Maje | 105
Ba&sh | 120
Sézane | 160
Max Mara | 220
Burberry | 300

# sandals
K.Jacques | 75
`;
