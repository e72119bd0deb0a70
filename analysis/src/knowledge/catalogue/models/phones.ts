/**
 * Model-labelled, January 2027.
 * `# brand | kind | traits`, then `name, aliases | release | new price | used price | size`.
 */
export const PHONE_MODELS = `
# Apple | iphone
iPhone 4[S] | 2010-06 | 629 | 20 | 16
iPhone 5[S/C] | 2012-09 | 679 | 25 | 16
iPhone 6 | 2014-09 | 709 | 35 | 16
iPhone 6 Plus | 2014-09 | 809 | 45 | 16
iPhone 6S | 2015-09 | 749 | 42 | 32
iPhone 6S Plus | 2015-09 | 859 | 55 | 32
iPhone 7 | 2016-09 | 769 | 50 | 32
iPhone 7 Plus | 2016-09 | 909 | 70 | 32
iPhone 8 | 2017-09 | 809 | 70 | 64
iPhone 8 Plus | 2017-09 | 919 | 95 | 64
iPhone X, iphone 10 | 2017-11 | 1159 | 105 | 64
iPhone XR | 2018-10 | 859 | 110 | 64
iPhone XS | 2018-09 | 1159 | 120 | 64
iPhone XS Max | 2018-09 | 1259 | 145 | 64
iPhone 11 | 2019-09 | 809 | 145 | 64
iPhone 11 Pro | 2019-09 | 1159 | 175 | 64
iPhone 11 Pro Max | 2019-09 | 1259 | 205 | 64
iPhone SE [2020/2] | 2020-04 | 489 | 85 | 64
iPhone SE {2022/3} | 2022-03 | 529 | 135 | 64
iPhone SE {2016/1} | 2016-03 | 489 | 35 | 32
iPhone 12 mini | 2020-11 | 809 | 150 | 64
iPhone 12 | 2020-10 | 909 | 175 | 64
iPhone 12 Pro | 2020-10 | 1159 | 240 | 128
iPhone 12 Pro Max | 2020-11 | 1259 | 290 | 128
iPhone 13 mini | 2021-09 | 809 | 225 | 128
iPhone 13 | 2021-09 | 909 | 255 | 128
iPhone 13 Pro | 2021-09 | 1159 | 325 | 128
iPhone 13 Pro Max | 2021-09 | 1259 | 380 | 128
iPhone 14 | 2022-09 | 1019 | 315 | 128
iPhone 14 Plus | 2022-10 | 1169 | 365 | 128
iPhone 14 Pro | 2022-09 | 1329 | 425 | 128
iPhone 14 Pro Max | 2022-09 | 1479 | 490 | 128
iPhone 15 | 2023-09 | 969 | 425 | 128
iPhone 15 Plus | 2023-09 | 1119 | 480 | 128
iPhone 15 Pro | 2023-09 | 1229 | 535 | 128
iPhone 15 Pro Max | 2023-09 | 1479 | 635 | 256
iPhone 16e | 2025-02 | 719 | 425 | 128
iPhone 16 | 2024-09 | 969 | 560 | 128
iPhone 16 Plus | 2024-09 | 1119 | 635 | 128
iPhone 16 Pro | 2024-09 | 1229 | 715 | 128
iPhone 16 Pro Max | 2024-09 | 1479 | 860 | 256
iPhone 17 | 2025-09 | 969 | 730 | 256
iPhone Air, iphone 17 air | 2025-09 | 1229 | 760 | 256
iPhone 17 Pro | 2025-09 | 1329 | 990 | 256
iPhone 17 Pro Max | 2025-09 | 1479 | 1120 | 256
iPhone 3[G/GS] | 2008-07 | 509 | 30 | 16
iPhone 17e | 2026-03 | 719 | 550 | 256

# Samsung | smartphone
[Galaxy] S6 [Edge] | 2015 | 709 | 38 | 32
[Galaxy] S7 [Edge] | 2016 | 699 | 45 | 32
[Galaxy] S8 [Plus] | 2017 | 809 | 62 | 64
[Galaxy] S9 [Plus] | 2018 | 859 | 75 | 64
[Galaxy] S10e | 2019-03 | 759 | 85 | 128
[Galaxy] S10 [Lite] | 2019-03 | 909 | 100 | 128
[Galaxy] S10 Plus | 2019-03 | 1009 | 120 | 128
[Galaxy] S20 | 2020-03 | 909 | 125 | 128
*[Galaxy] S20 FE | 2020-10 | 659 | 110 | 128
[Galaxy] S20 Plus | 2020-03 | 1009 | 145 | 128
*[Galaxy] S20 Ultra | 2020-03 | 1359 | 190 | 128
[Galaxy] S21 | 2021-01 | 859 | 150 | 128
*[Galaxy] S21 FE | 2022-01 | 759 | 145 | 128
[Galaxy] S21 Plus | 2021-01 | 1059 | 180 | 128
*[Galaxy] S21 Ultra | 2021-01 | 1259 | 240 | 128
[Galaxy] S22 | 2022-02 | 859 | 190 | 128
[Galaxy] S22 Plus | 2022-02 | 1059 | 235 | 128
*[Galaxy] S22 Ultra | 2022-02 | 1259 | 315 | 128
[Galaxy] S23 | 2023-02 | 959 | 275 | 128
*[Galaxy] S23 FE | 2023-12 | 699 | 235 | 128
[Galaxy] S23 Plus | 2023-02 | 1219 | 345 | 256
*[Galaxy] S23 Ultra | 2023-02 | 1419 | 460 | 256
[Galaxy] S24 | 2024-01 | 899 | 360 | 128
*[Galaxy] S24 FE | 2024-10 | 749 | 310 | 128
[Galaxy] S24 Plus | 2024-01 | 1169 | 455 | 256
*[Galaxy] S24 Ultra | 2024-01 | 1469 | 590 | 256
[Galaxy] S25 | 2025-02 | 899 | 470 | 128
[Galaxy] S25 FE | 2025-09 | 749 | 410 | 128
[Galaxy] S25 Plus | 2025-02 | 1169 | 590 | 256
[Galaxy] S25 Edge | 2025-05 | 1249 | 560 | 256
*[Galaxy] S25 Ultra | 2025-02 | 1469 | 740 | 256
[Galaxy] Note 8 | 2017 | 1009 | 90 | 64
[Galaxy] Note 9 | 2018 | 1009 | 110 | 128
[Galaxy] Note 10 [Lite] | 2019 | 959 | 140 | 256
[Galaxy] Note 10 Plus | 2019 | 1109 | 180 | 256
[Galaxy] Note 20 | 2020 | 959 | 180 | 256
[Galaxy] Note 20 Ultra | 2020 | 1309 | 270 | 256
[Galaxy] [Z] Flip 3 | 2021-08 | 1059 | 160 | 128
[Galaxy] [Z] Flip 4 | 2022-08 | 1109 | 205 | 128
[Galaxy] [Z] Flip 5 | 2023-08 | 1199 | 320 | 256
[Galaxy] [Z] Flip 6 | 2024-07 | 1199 | 440 | 256
[Galaxy] [Z] Flip 7 | 2025-07 | 1199 | 620 | 256
[Galaxy] [Z] Fold 3 | 2021-08 | 1799 | 330 | 256
[Galaxy] [Z] Fold 4 | 2022-08 | 1799 | 440 | 256
[Galaxy] [Z] Fold 5 | 2023-08 | 1899 | 600 | 256
[Galaxy] [Z] Fold 6 | 2024-07 | 1999 | 800 | 256
[Galaxy] [Z] Fold 7 | 2025-07 | 2099 | 1180 | 256
[Galaxy] A03[s] | 2021 | 159 | 45 | 32
[Galaxy] A04[s] | 2022 | 169 | 50 | 32
[Galaxy] A05[s] | 2023 | 169 | 65 | 64
[Galaxy] A10 | 2019 | 159 | 40 | 32
[Galaxy] A12 | 2021 | 189 | 58 | 64
[Galaxy] A13 | 2022 | 199 | 65 | 64
[Galaxy] A14 | 2023 | 219 | 75 | 64
[Galaxy] A15 | 2024-01 | 219 | 90 | 128
[Galaxy] A16 | 2024-11 | 219 | 105 | 128
[Galaxy] A17 | 2025-08 | 229 | 130 | 128
[Galaxy] A20[e/s] | 2019 | 189 | 45 | 32
[Galaxy] A21[s] | 2020 | 219 | 55 | 32
[Galaxy] A22 | 2021 | 249 | 72 | 64
[Galaxy] A23 | 2022 | 319 | 85 | 64
[Galaxy] A25 | 2024-01 | 319 | 125 | 128
[Galaxy] A26 | 2025 | 319 | 155 | 128
[Galaxy] A31 | 2020 | 299 | 68 | 64
[Galaxy] A32 | 2021 | 299 | 85 | 128
[Galaxy] A33 | 2022 | 389 | 105 | 128
[Galaxy] A34 | 2023 | 399 | 135 | 128
[Galaxy] A35 | 2024 | 399 | 165 | 128
[Galaxy] A36 | 2025 | 399 | 205 | 128
[Galaxy] A40 | 2019 | 259 | 52 | 64
[Galaxy] A41 | 2020 | 299 | 62 | 64
[Galaxy] A42 | 2020 | 379 | 82 | 128
[Galaxy] A50 | 2019 | 349 | 65 | 128
[Galaxy] A51 | 2020 | 379 | 80 | 128
[Galaxy] A52[s] | 2021 | 449 | 105 | 128
[Galaxy] A53 | 2022 | 459 | 125 | 128
[Galaxy] A54 | 2023 | 499 | 165 | 128
[Galaxy] A55 | 2024 | 499 | 210 | 128
[Galaxy] A56 | 2025 | 499 | 260 | 128
[Galaxy] A70 | 2019 | 409 | 80 | 128
[Galaxy] A71 | 2020 | 479 | 95 | 128
[Galaxy] A72 | 2021 | 479 | 120 | 128
[Galaxy] J3 | 2017 | 199 | 28 | 16
[Galaxy] J5 | 2017 | 249 | 33 | 16
[Galaxy] J6 | 2018 | 229 | 40 | 32
[Galaxy] J7 | 2017 | 299 | 42 | 16
[Galaxy] A3 | 2017 | 299 | 32 | 16
[Galaxy] A5 | 2017 | 399 | 40 | 32
Galaxy A6 | 2018 | 299 | 45 | 32
Galaxy A7 | 2018 | 349 | 55 | 64
Galaxy A8 | 2018 | 499 | 52 | 32
[Galaxy] S26 | 2026-03 | 999 | 640 | 256
[Galaxy] S26 Plus | 2026-03 | 1269 | 780 | 256
*[Galaxy] S26 Ultra | 2026-03 | 1469 | 950 | 256
Galaxy {S5/S4/S3} [Mini/Neo] | 2014 | 679 | 28 | 16
[Galaxy] [Z] Fold 2 | 2020-09 | 2020 | 260 | 256
~[Galaxy] Z Flip | 2020 | 1509 | 150 | 256
Galaxy A02[s] | 2021 | 149 | 38 | 32
Galaxy A06 | 2024 | 129 | 62 | 64
Galaxy A07 | 2025 | 129 | 72 | 64
Galaxy A30[s] | 2019 | 269 | 55 | 64
Galaxy A80 | 2019 | 659 | 100 | 128
Galaxy A9 | 2018 | 599 | 65 | 128
Galaxy J4 [Plus] | 2018 | 189 | 35 | 32
Galaxy {M33/M32/M23/M31} | 2022 | 299 | 90 | 128
[Galaxy] Xcover {4/3}[s] | 2017 | 259 | 38 | 16
[Galaxy] Xcover 5 | 2021 | 289 | 70 | 64
[Galaxy] Xcover 6 [Pro] | 2022 | 609 | 170 | 128
[Galaxy] Xcover 7 | 2024 | 379 | 150 | 128
Galaxy {Grand/Core} [Prime] | 2014 | 199 | 20 | 16
Galaxy Note {4/3} | 2014 | 749 | 45 | 32

# Google | smartphone
Pixel 3[a] | 2018 | 859 | 60 | 64
Pixel 4[a] | 2020 | 349 | 80 | 128
Pixel 5 | 2020-10 | 629 | 105 | 128
Pixel 6 | 2021-10 | 649 | 140 | 128
Pixel 6a | 2022-07 | 459 | 115 | 128
Pixel 6 Pro | 2021-10 | 899 | 180 | 128
Pixel 7 | 2022-10 | 649 | 180 | 128
Pixel 7a | 2023-05 | 509 | 165 | 128
Pixel 7 Pro | 2022-10 | 899 | 235 | 128
Pixel 8 | 2023-10 | 799 | 270 | 128
Pixel 8a | 2024-05 | 549 | 235 | 128
Pixel 8 Pro | 2023-10 | 1099 | 360 | 128
Pixel 9 | 2024-08 | 899 | 390 | 128
Pixel 9a | 2025-04 | 549 | 315 | 128
Pixel 9 Pro | 2024-09 | 1099 | 510 | 128
Pixel 9 Pro XL | 2024-08 | 1199 | 550 | 128
Pixel 10 | 2025-08 | 899 | 520 | 128
Pixel 10 Pro | 2025-08 | 1099 | 680 | 128
Pixel 10 Pro XL | 2025-08 | 1299 | 790 | 256
Pixel 2 [XL] | 2017 | 649 | 48 | 64
Pixel 10a | 2026-03 | 549 | 390 | 128
Pixel Fold | 2023 | 1899 | 520 | 256
Pixel 9 Pro Fold | 2024-09 | 1899 | 850 | 256

# Xiaomi | smartphone | famous
Redmi Note 7 | 2019 | 199 | 45 | 64
Redmi Note 8[T] | 2019 | 199 | 50 | 64
Redmi Note 8 Pro | 2019 | 249 | 62 | 64
Redmi Note 9[S/T] | 2020 | 199 | 58 | 64
Redmi Note 9 Pro | 2020 | 269 | 70 | 64
Redmi Note 10[S] | 2021 | 229 | 70 | 128
Redmi Note 10 Pro | 2021 | 299 | 88 | 128
Redmi Note 11[S] | 2022 | 229 | 75 | 128
Redmi Note 11 Pro [Plus] | 2022 | 349 | 105 | 128
Redmi Note 12[S] | 2023 | 229 | 82 | 128
Redmi Note 12 Pro [Plus] | 2023 | 399 | 130 | 128
Redmi Note 13 | 2024-01 | 199 | 95 | 128
Redmi Note 13 Pro | 2024-01 | 349 | 150 | 256
Redmi Note 13 Pro Plus | 2024-01 | 469 | 185 | 256
Redmi Note 14 | 2025-01 | 199 | 112 | 128
Redmi Note 14 Pro | 2025-01 | 349 | 175 | 256
Redmi Note 14 Pro Plus | 2025-01 | 479 | 230 | 256
Redmi 9[A/C/T/AT] | 2020 | 129 | 40 | 32
Redmi 10[C/A] | 2021 | 179 | 55 | 64
Redmi 12[C] | 2023 | 179 | 65 | 128
Redmi 13[C], xiaomi 13c | 2024 | 159 | 70 | 128
Redmi 14C | 2024 | 149 | 75 | 128
Redmi 15[C] | 2025 | 169 | 95 | 128
Redmi A3 | 2024 | 109 | 48 | 64
Redmi A5 | 2025 | 109 | 55 | 64
Poco X3 [Pro] | 2021 | 249 | 80 | 128
Poco X4 [Pro] | 2022 | 299 | 105 | 128
Poco X5 [Pro] | 2023 | 349 | 125 | 128
Poco X6 [Pro] | 2024 | 349 | 170 | 256
Poco X7 [Pro] | 2025 | 369 | 210 | 256
Poco F3 | 2021 | 369 | 120 | 128
Poco F5 [Pro] | 2023 | 479 | 195 | 256
Poco F6 [Pro] | 2024 | 499 | 235 | 256
Poco F7 [Pro] | 2025 | 549 | 320 | 256
Redmi Note 15 | 2026-01 | 229 | 145 | 128
Redmi Note 15 Pro [Plus] | 2026-01 | 399 | 250 | 256
Redmi Note {5/6/4} | 2018 | 199 | 38 | 32
Redmi {8/7/6}[A] | 2019 | 139 | 33 | 32
Redmi {A1/A2} | 2022 | 109 | 38 | 32
Poco {M3/M4/M5}[s] [Pro] | 2022 | 219 | 78 | 128
Poco {M6/M7} [Pro] | 2024 | 229 | 115 | 256
Poco {C65/C75/C85} | 2024 | 149 | 70 | 128
Poco F4 [GT] | 2022 | 429 | 150 | 128

# Xiaomi | smartphone
Mi 9[T] | 2019 | 449 | 75 | 64
Mi 10[T] | 2020 | 499 | 115 | 128
Mi 11 | 2021 | 749 | 165 | 256
[Mi] 11 Lite | 2021 | 349 | 95 | 128
[Xiaomi] 11T [Pro] | 2021-10 | 569 | 135 | 128
[Xiaomi] 12T [Pro] | 2022-10 | 649 | 200 | 256
[Xiaomi] 13T [Pro] | 2023-09 | 649 | 260 | 256
[Xiaomi] 14T | 2024-09 | 649 | 290 | 256
[Xiaomi] 14T Pro | 2024-09 | 899 | 400 | 512
[Xiaomi] 15T | 2025-09 | 649 | 390 | 256
[Xiaomi] 15T Pro | 2025-09 | 899 | 540 | 512
Xiaomi 12 [Pro] | 2022-03 | 899 | 190 | 256
Xiaomi 13 [Pro] | 2023-03 | 999 | 310 | 256
Xiaomi 14 | 2024-02 | 999 | 410 | 512
Xiaomi 14 Ultra | 2024-03 | 1499 | 640 | 512
Xiaomi 15 | 2025-03 | 999 | 520 | 256
Xiaomi 15 Ultra | 2025-03 | 1499 | 800 | 512
Mi 8 [Lite/Pro] | 2018 | 499 | 55 | 64
Mi {A2/A3/A1} [Lite] | 2018 | 249 | 42 | 64
Mi Note 10 [Lite/Pro] | 2020 | 449 | 105 | 128
Mi 10[T] Lite | 2020 | 329 | 78 | 128
Mi 10[T] Pro | 2020 | 649 | 140 | 256
Mi 11 Ultra | 2021 | 1199 | 320 | 256
Xiaomi 12 Lite | 2022 | 449 | 130 | 128
Xiaomi 13 Lite | 2023 | 499 | 160 | 128
Xiaomi 13 Ultra | 2023 | 1499 | 520 | 512

# Huawei | smartphone
P20 Lite | 2018 | 369 | 40 | 64
P20 [Pro] | 2018 | 649 | 68 | 128
P30 Lite | 2019 | 369 | 58 | 128
P30 | 2019 | 799 | 85 | 128
P30 Pro | 2019 | 999 | 120 | 128
P40 Lite | 2020 | 299 | 68 | 128
P40 [Pro] | 2020 | 999 | 165 | 256
Mate 20 [Pro] | 2018 | 799 | 90 | 128
Mate 20 Lite | 2018 | 399 | 50 | 64
P Smart | 2019 | 229 | 45 | 64
{P10/P9/P8} [Lite/Plus] | 2017 | 399 | 32 | 32
Mate 10 [Pro/Lite] | 2017 | 699 | 55 | 64
Mate 30 [Pro] | 2019 | 1099 | 170 | 256
Mate 40 [Pro] | 2020 | 1199 | 260 | 256
Mate 50 [Pro] | 2022 | 1199 | 370 | 256
P50 [Pro] | 2022 | 1199 | 280 | 256
P60 [Pro] | 2023 | 1199 | 430 | 256
Nova 5T | 2019 | 429 | 75 | 128
Nova {9/10/11} [Pro/SE] | 2022 | 499 | 130 | 128
{Y6/Y5/Y7} | 2019 | 149 | 30 | 32

# OnePlus | smartphone
OnePlus 6[T] | 2018 | 559 | 70 | 128
OnePlus 7[T] [Pro] | 2019 | 709 | 105 | 128
OnePlus 8[T] [Pro] | 2020 | 699 | 135 | 128
OnePlus 9 [Pro] | 2021 | 919 | 175 | 128
OnePlus 10[T] [Pro] | 2022 | 919 | 235 | 128
OnePlus 11 | 2023 | 849 | 310 | 256
OnePlus 12 | 2024 | 969 | 450 | 256
OnePlus 13 | 2025-01 | 1029 | 580 | 256
Nord [CE] 2 | 2021 | 399 | 105 | 128
Nord [CE] 3 | 2023 | 449 | 165 | 128
Nord 4 | 2024 | 499 | 240 | 256
OnePlus 15 | 2025-11 | 979 | 700 | 256
Nord 5 | 2025 | 499 | 300 | 256
OnePlus {5/3/2}[T] | 2017 | 499 | 48 | 64

# Oppo | smartphone
*Find X3 {Lite/Neo} | 2021 | 449 | 105 | 128
*Find X3 Pro | 2021 | 1149 | 200 | 256
*Find X5 | 2022 | 999 | 205 | 256
*Find X5 Pro | 2022 | 1299 | 290 | 256
Reno 6 | 2021 | 499 | 120 | 128
*Reno 8 | 2022 | 599 | 150 | 256
Reno 10 | 2023 | 499 | 175 | 256
Reno 12 | 2024 | 499 | 205 | 256
{A54/A53/A57/A16/A15/A72/A74}[s] | 2021 | 229 | 62 | 64
{A78/A79/A94/A96/A98} | 2023 | 319 | 105 | 128
Reno {4/2} [Pro/Z] | 2020 | 549 | 95 | 128
Reno 6 Pro | 2021 | 799 | 165 | 256
Reno 8 Pro | 2022 | 799 | 210 | 256
Reno 8 Lite | 2022 | 389 | 105 | 128
Reno 13 [Pro] | 2025 | 549 | 290 | 256
*Find X2 [Pro/Neo/Lite] | 2020 | 699 | 120 | 256
*Find X5 Lite | 2022 | 499 | 125 | 256
*Find X8 [Pro] | 2024-11 | 1199 | 620 | 512

# Honor | smartphone
Honor 90 | 2023 | 549 | 170 | 256
Honor 200 | 2024 | 599 | 230 | 256
Magic 5 Lite | 2023 | 379 | 110 | 128
Magic 6 Lite | 2024 | 399 | 150 | 256
Magic 7 Lite | 2025 | 399 | 190 | 256
Magic 6 Pro | 2024 | 1299 | 470 | 512
Magic 7 Pro | 2025 | 1299 | 620 | 512
Honor {9/8/7}[X/A] [Lite] | 2018 | 279 | 42 | 64
Honor {10/20} [Lite/Pro] | 2019 | 349 | 60 | 128
Honor 50 [Lite] | 2021 | 499 | 110 | 128
Honor 70 | 2022 | 549 | 145 | 128
Honor {200/90/400} Lite | 2024 | 299 | 120 | 256
Honor 400 | 2025 | 499 | 280 | 256
Magic 5 Pro | 2023 | 1199 | 350 | 512
Magic {V2/Vs} | 2024-01 | 1999 | 600 | 512
Magic V3 | 2024-09 | 1999 | 820 | 512
{X8/X7/X6/X9}[a/b] | 2023 | 219 | 78 | 128

# Nothing | smartphone
Phone 1 | 2022 | 469 | 155 | 128
Phone 2 | 2023 | 679 | 270 | 256
Phone 2a | 2024 | 349 | 175 | 128
Phone 3a [Pro] | 2025 | 349 | 240 | 128
Phone 3 | 2025 | 849 | 480 | 256
*CMF Phone [1/2] | 2024 | 239 | 125 | 128

# Fairphone | smartphone
Fairphone 4 | 2021 | 579 | 175 | 128
Fairphone 5 | 2023 | 699 | 300 | 256
Fairphone 3 [Plus] | 2019 | 450 | 80 | 64
Fairphone 6 | 2025 | 599 | 420 | 256

# Sony | smartphone
Xperia 1 V | 2023 | 1399 | 520 | 256
Xperia 5 IV | 2022 | 1049 | 280 | 128
Xperia 10 V | 2023 | 449 | 160 | 128
Xperia 1 [II] | 2020 | 1199 | 170 | 256
Xperia 1 III | 2021 | 1299 | 250 | 256
Xperia 1 IV | 2022 | 1399 | 350 | 256
Xperia 1 VI | 2024 | 1399 | 680 | 256
Xperia 5 [II/III] | 2020 | 899 | 170 | 128
Xperia 5 V | 2023 | 999 | 430 | 128
Xperia 10 [II/III] | 2020 | 369 | 75 | 128
Xperia 10 IV | 2022 | 499 | 120 | 128
Xperia 10 VI | 2024 | 399 | 210 | 128
Xperia XZ[1/2/3] | 2018 | 699 | 65 | 64

# Apple | ipad
iPad 2 | 2011 | 489 | 30 | 16
iPad 3 | 2012 | 489 | 32 | 16
iPad 4 | 2012 | 509 | 38 | 16
iPad 5, ipad + 5 gen, ipad + 2017 | 2017 | 409 | 65 | 32
iPad 6, ipad + 6 gen, ipad + 2018 | 2018 | 359 | 85 | 32
iPad 7, ipad [10.2] + 7 gen, ipad + 2019 | 2019 | 389 | 105 | 32
iPad 8, ipad [10.2] + 8 gen, ipad + 2020 | 2020 | 389 | 130 | 32
iPad 9, ipad [10.2] + 9 gen, ipad + 2021, ipad 10.2 | 2021-09 | 389 | 165 | 64
iPad 10, ipad + 10 gen, ipad + 2022, ipad 10.9 | 2022-10 | 589 | 240 | 64
iPad 11, ipad + 11 gen, ipad + {a16/2025} | 2025-03 | 409 | 295 | 128
iPad Air 1 | 2013 | 489 | 45 | 16
iPad Air 2 | 2014 | 499 | 65 | 32
iPad Air 3, ipad air + 2019 | 2019 | 569 | 145 | 64
iPad Air 4, ipad air + 2020 | 2020-10 | 669 | 245 | 64
iPad Air 5, ipad air + {m1/2022} | 2022-03 | 699 | 335 | 64
iPad Air + M2, ipad air 6, ipad air + 2024 | 2024-05 | 719 | 440 | 128
iPad Air + M3, ipad air + 2025 | 2025-03 | 719 | 500 | 128
iPad Air + 13 + {M2/M3} | 2024-05 | 969 | 610 | 128
iPad mini 2 | 2013 | 399 | 38 | 16
~iPad mini | 2019 | 459 | 130 | 64
~iPad Air | 2020 | 669 | 230 | 64
~iPad Pro | 2020 | 899 | 380 | 128
iPad mini 4 | 2015 | 399 | 70 | 64
iPad mini 5 | 2019 | 459 | 145 | 64
iPad mini 6 | 2021-09 | 559 | 290 | 64
iPad mini 7, ipad mini + a17 | 2024-10 | 609 | 420 | 128
iPad Pro + {10.5/9.7} | 2017 | 739 | 135 | 64
iPad Pro + 11 + [2020/2018], ipad pro + {2020/2018} | 2020 | 899 | 360 | 128
iPad Pro + 12.9 + [2020/2018] | 2020 | 1119 | 430 | 128
iPad Pro + M1 + [11], ipad pro + 2021 + [11] | 2021-05 | 899 | 460 | 128
iPad Pro + 12.9 + {M1/2021} | 2021-05 | 1219 | 560 | 128
iPad Pro + M2 + [11], ipad pro + 2022 + [11] | 2022-10 | 1069 | 560 | 128
iPad Pro + 12.9 + {M2/2022} | 2022-10 | 1469 | 690 | 128
iPad Pro + M4 + [11] | 2024-05 | 1219 | 780 | 256
iPad Pro + 13 + M4 | 2024-05 | 1569 | 980 | 256
iPad Pro + M5 + [11] | 2025-10 | 1119 | 930 | 256
iPad Air + M4 | 2026-03 | 669 | 560 | 128
iPad mini {1/3} | 2014 | 399 | 38 | 16
iPad Pro + 13 + M5 | 2025-10 | 1469 | 1200 | 256

# Samsung | tablet
[Galaxy] Tab A7 [Lite] | 2020 | 229 | 65 | 32
~Galaxy Tab A | 2018 | 229 | 58 | 32
[Galaxy] Tab S11 | 2025-09 | 899 | 620 | 128
[Galaxy] Tab S11 Ultra | 2025-09 | 1339 | 900 | 256
[Galaxy] Tab A8 | 2022 | 229 | 85 | 32
[Galaxy] Tab A9 | 2023 | 179 | 85 | 64
[Galaxy] Tab A9 Plus | 2023 | 259 | 120 | 64
[Galaxy] Tab S6 [Lite] | 2020 | 379 | 125 | 64
[Galaxy] Tab S7 [FE/Plus] | 2020 | 719 | 215 | 128
[Galaxy] Tab S8 [Plus] | 2022 | 769 | 320 | 128
[Galaxy] Tab S8 Ultra | 2022 | 1199 | 480 | 128
[Galaxy] Tab S9 [Plus] | 2023 | 899 | 440 | 128
[Galaxy] Tab S9 FE [Plus] | 2023 | 529 | 255 | 128
[Galaxy] Tab S9 Ultra | 2023 | 1349 | 630 | 256
[Galaxy] Tab S10 FE [Plus] | 2025 | 579 | 350 | 128
[Galaxy] Tab S10 Plus | 2024 | 1119 | 600 | 256
[Galaxy] Tab S10 Ultra | 2024 | 1339 | 750 | 256
Galaxy Tab {4/3/2/E} | 2014 | 249 | 26 | 16
[Galaxy] Tab {S2/S3} | 2016 | 499 | 65 | 32
[Galaxy] Tab {S4/S5e} | 2019 | 499 | 110 | 64
[Galaxy] Tab A11 [Plus] | 2025 | 219 | 135 | 64
~[Galaxy] Tab Active | 2020 | 499 | 130 | 64
[Galaxy] Tab S10 Lite | 2025 | 399 | 250 | 128

# Xiaomi | tablet
Pad 5 | 2021 | 399 | 155 | 128
Pad 6 | 2023 | 399 | 195 | 128
Pad 7 | 2025 | 399 | 260 | 128
*Redmi Pad [SE/2] | 2023 | 199 | 105 | 128

# Lenovo | tablet
Tab M10 [Plus] | 2021 | 189 | 70 | 64
Tab P11 [Plus/Pro] | 2021 | 299 | 120 | 128
Tab M11 | 2024 | 199 | 105 | 128
Tab P12 | 2023 | 399 | 200 | 128
Idea Tab [Pro] | 2025 | 299 | 185 | 128

# reMarkable | tablet
reMarkable 2 | 2020 | 399 | 240
Paper Pro | 2024 | 649 | 480

# Google | tablet
Pixel Tablet | 2023 | 679 | 270 | 128

# Amazon | tablet
*Fire HD | 2021 | 149 | 48 | 32

# Amazon | e-reader
~Kindle | 2022 | 109 | 55
[Kindle] Paperwhite [3/4/5] | 2021 | 149 | 80
Kindle Oasis | 2019 | 249 | 125
Kindle Scribe | 2022 | 369 | 230
Kindle Colorsoft | 2024 | 289 | 185

# Kobo | e-reader
Clara [HD] | 2018 | 129 | 60
Clara 2E | 2022 | 149 | 80
Clara BW | 2024 | 149 | 100
Clara {Colour/color} | 2024 | 169 | 120
Libra [2/H2O] | 2021 | 189 | 115
Libra {Colour/color} | 2024 | 229 | 170
Aura [2] | 2016 | 129 | 45
Nia | 2020 | 99 | 50
Sage | 2021 | 289 | 170
Elipsa [2E] | 2021 | 399 | 210
Forma | 2018 | 279 | 125
{Glo/Touch} | 2015 | 129 | 38

# Apple | smartwatch
Watch [Series/S] 3 | 2017 | 369 | 50
Watch [Series/S] 4 | 2018 | 429 | 70
Watch [Series/S] 5 | 2019 | 449 | 85
Watch [Series/S] 6 | 2020 | 429 | 105
Watch [Series/S] 7 | 2021 | 429 | 135
Watch [Series/S] 8 | 2022 | 499 | 165
Watch [Series/S] 9 | 2023 | 449 | 210
Watch [Series/S] 10 | 2024 | 449 | 265
Watch [Series/S] 11 | 2025 | 449 | 330
Watch SE | 2020 | 299 | 100
Watch SE {2/2022/2023} | 2022 | 299 | 125
Watch SE 3 | 2025 | 269 | 200
Watch Ultra | 2022 | 999 | 380
Watch Ultra 2 | 2023 | 899 | 490
Watch Ultra 3 | 2025 | 899 | 680

# Samsung | smartwatch
[Galaxy] Watch Active [2] | 2019 | 299 | 45
[Galaxy] Watch 3 | 2020 | 429 | 60
[Galaxy] Watch 4 | 2021 | 269 | 60
[Galaxy] Watch 5 | 2022 | 299 | 85
[Galaxy] Watch 5 Pro | 2022 | 469 | 125
[Galaxy] Watch 6 | 2023 | 319 | 115
[Galaxy] Watch 7 | 2024 | 319 | 140
[Galaxy] Watch 8 | 2025 | 379 | 210
[Galaxy] Watch Ultra | 2024 | 699 | 280

# Garmin | smartwatch
Fenix 5[X/S] [Plus] | 2017 | 599 | 140
Fenix 6[X/S] [Pro] | 2019 | 699 | 220
Fenix 7[X/S] | 2022 | 699 | 330
Fenix 7[X/S] Pro | 2023 | 849 | 430
Fenix 8 | 2024 | 999 | 660
Epix [Pro/2] | 2022 | 899 | 390
Forerunner 55 | 2021 | 199 | 100
Forerunner 165 | 2024 | 279 | 170
Forerunner 235 | 2015 | 349 | 65
Forerunner 245 | 2019 | 299 | 110
Forerunner 255[S] | 2022 | 349 | 170
Forerunner 265[S] | 2023 | 499 | 280
Forerunner 945 | 2019 | 599 | 180
Forerunner 955 | 2022 | 549 | 270
Forerunner 965 | 2023 | 649 | 390
Venu 2[S] [Plus] | 2021 | 399 | 150
Venu 3[S] | 2023 | 499 | 270
Instinct [2/2X] | 2022 | 349 | 150
Vivoactive 4[S] | 2019 | 299 | 90
Vivoactive 5 | 2023 | 299 | 155
~*Fenix | 2021 | 699 | 270
~*Forerunner | 2021 | 349 | 150
Forerunner {45/35} | 2019 | 199 | 65
Forerunner {735/935}[XT] | 2017 | 499 | 100
Forerunner 745 | 2020 | 499 | 155
Forerunner 570 | 2025 | 549 | 400
Forerunner 970 | 2025 | 749 | 560
Enduro [2/3] | 2022 | 999 | 480
Instinct 3 | 2025 | 449 | 290
Venu Sq [2] | 2021 | 229 | 85
Venu 4 | 2025 | 549 | 400
Vivoactive 3 | 2017 | 299 | 55
Vivoactive 6 | 2025 | 329 | 230
Lily [2] | 2022 | 229 | 115
Fenix 3 | 2015 | 499 | 85
Descent [Mark] [2/3] | 2021 | 1099 | 520
Tactix | 2022 | 1099 | 580
Approach | 2021 | 399 | 200

# Huawei | smartwatch
[Watch] GT 2 [Pro] | 2019 | 229 | 50
[Watch] GT 3 [Pro] | 2021 | 249 | 85
[Watch] GT 4 | 2023 | 249 | 110
[Watch] GT 5 [Pro] | 2024 | 249 | 150
Watch Fit [2/3/4] | 2023 | 149 | 62
[Watch] GT 6 [Pro] | 2025 | 279 | 190

# Google | smartwatch
Pixel Watch | 2022 | 379 | 85
Pixel Watch 2 | 2023 | 399 | 125
Pixel Watch 3 | 2024 | 399 | 185
Pixel Watch 4 | 2025 | 399 | 270

# Xiaomi | smartwatch
*Redmi Watch [2/3/4/5] [Lite/Active] | 2024 | 69 | 32
Watch 2 [Pro] | 2024 | 229 | 100
Watch {S3/S1/S4} | 2024 | 149 | 72

# Coros | smartwatch
Pace 2 | 2020 | 199 | 100
Pace 3 | 2023 | 249 | 160
Apex [2] [Pro] | 2022 | 449 | 220
Pace Pro | 2024 | 399 | 270
Vertix [2] | 2021 | 699 | 350

# Suunto | smartwatch
Suunto 9 [Baro/Peak] | 2020 | 549 | 160
Suunto 5 [Peak] | 2020 | 329 | 95
Race [S] | 2023 | 449 | 250
Vertical | 2023 | 599 | 340
Ambit [3/2] | 2014 | 399 | 65

# Polar | smartwatch
Vantage M[2] | 2020 | 279 | 90
Vantage V[2] | 2020 | 499 | 160
Vantage V3 | 2023 | 599 | 330
Grit X [Pro] | 2020 | 429 | 150
Pacer [Pro] | 2022 | 279 | 130
Ignite [2/3] | 2021 | 229 | 85

# Withings | smartwatch
*ScanWatch | 2020 | 299 | 125
*ScanWatch 2 | 2023 | 349 | 210
Steel HR | 2018 | 199 | 65

# Fitbit | smartwatch
Versa [2/3/4] | 2021 | 229 | 65
Sense [2] | 2021 | 299 | 90

# Amazfit | smartwatch
T-Rex [2/3/Pro] | 2023 | 249 | 120
{GTS/GTR} [2/3/4] [Mini/Pro] | 2022 | 169 | 55
Balance | 2023 | 249 | 115

# Fitbit | fitness-tracker
Charge {6/5} | 2023 | 159 | 70
Fitbit Inspire [2/3] | 2022 | 99 | 40

# Oura | smart-ring
Oura [Ring] [Gen] 3 | 2021 | 329 | 130
Oura [Ring] [Gen] 4 | 2024 | 399 | 250
~Oura Ring | 2023 | 349 | 170

# Samsung | smart-ring
Galaxy Ring | 2024 | 449 | 220

# Motorola | smartphone
Edge 20 | 2021 | 499 | 115 | 128
Edge 30 | 2022 | 449 | 140 | 128
Edge 40 | 2023 | 599 | 185 | 256
Edge 50 | 2024 | 599 | 225 | 256
Edge 60 | 2025 | 429 | 250 | 256
Razr 40 | 2023 | 899 | 280 | 256
Razr 50 | 2024 | 899 | 390 | 256
[Moto] G54 | 2023 | 219 | 95 | 256
[Moto] G84 | 2023 | 299 | 125 | 256
~Moto E | 2021 | 139 | 42 | 32
~Moto G | 2022 | 219 | 72 | 128
~Razr | 2021 | 1399 | 230 | 256
Razr 40 Ultra | 2023 | 1199 | 360 | 256
Razr 50 Ultra | 2024 | 1199 | 500 | 512
Edge 50 {Pro/Ultra} | 2024 | 699 | 300 | 512
Edge {40/30} {Pro/Ultra} | 2023 | 899 | 270 | 256

# Realme | smartphone
Realme {8/7/6}[i] [Pro] | 2021 | 249 | 68 | 128
Realme {9/10}[i] [Pro] [Plus] | 2022 | 299 | 98 | 128
Realme {12/11} [Pro] [Plus] | 2024 | 399 | 160 | 256
~GT | 2022 | 549 | 175 | 256

# Asus | smartphone | famous
Zenfone 8 | 2021 | 699 | 170 | 128
Zenfone 9 | 2022 | 799 | 270 | 128
Zenfone 10 | 2023 | 799 | 380 | 256
ROG Phone 5[s] | 2021 | 799 | 240 | 256
ROG Phone 6 | 2022 | 1029 | 340 | 256
ROG Phone 7 | 2023 | 1029 | 460 | 256
ROG Phone 8 | 2024 | 1099 | 590 | 256

# Crosscall | smartphone
Core-{X4/M4} | 2020 | 449 | 85 | 32
Core-{X5/M5} | 2021 | 549 | 150 | 64
Core-Z5 | 2022 | 799 | 250 | 64
Action-X5 | 2021 | 499 | 140 | 64
Trekker | 2018 | 599 | 65 | 64
`;
