import { list } from './sample-list';

export const LANGUAGE_LISTS = [
  list(
    'a German list with group headings',
    'cm kg',
    `
Packliste Nr. 4471;;;;;;;
Kolli-Nr.;Bezeichnung;Abmessungen (cm);;;Gewicht (kg);;stapelbar
;;L;B;H;netto;brutto;
1/3;Gehäuse;625;240;285;11.900;12.400,5;nein
2/3;Förderband;1.180;120;95;2.000;2.150;ja
Summe;;;;;13.900;14.550,5;`,
    ['1/3 625x240x285 12400.5', '2/3 1180x120x95 2150 stack'],
    { skipped: [1, 6] },
  ),
  list(
    'German compounds',
    'mm kg',
    `
Pos.;Benennung;Stückzahl;Länge [mm];Breite [mm];Höhe [mm];Einzelgewicht [kg];Gesamtgewicht [kg]
10;Träger;4;12.000;300;600;1.850;7.400`,
    ['10 12000x300x600 1850 q4'],
  ),
  list(
    'a French list, where l is width',
    'm kg',
    `
Repère;Désignation;Qté;L (m);l (m);H (m);Poids unitaire (kg);Gerbable
R1;Échangeur;2;6,2;2,1;2,4;8 400;non
R2;Caisse outillage;1;2;1,2;1;650,5;oui`,
    ['R1 6.2x2.1x2.4 8400 q2', 'R2 2x1.2x1 650.5 stack'],
  ),
  list(
    'a Spanish list',
    'm kg',
    `
LISTA DE EMPAQUE
Bulto Nº;Descripción;Cantidad;Largo (mts);Ancho (mts);Alto (mts);Peso neto (kg);Peso bruto (kg)
1;Molino;1;7,5;3,2;3,4;31.000;32.500
TOTALES;;1;;;;31.000;32.500`,
    ['1 7.5x3.2x3.4 32500'],
    { skipped: [1, 4] },
  ),
  list(
    'an Italian list',
    'cm kg',
    `
Collo;Descrizione;Lunghezza cm;Larghezza cm;Altezza cm;Peso netto kg;Peso lordo kg;Volume m³
C1;Pressa;450;220;260;9800;10400;25,74`,
    ['C1 450x220x260 10400'],
  ),
  list(
    'a Brazilian list',
    'mm kg',
    `
Item;Descrição;Qtd;Comprimento (mm);Largura (mm);Altura (mm);Peso total (kg)
1;Viga;3;9000;400;800;4500`,
    ['1 9000x400x800 1500 q3'],
  ),
  list(
    'a Dutch list',
    'cm kg',
    `
Nr;Omschrijving;Aantal;Afmetingen LxBxH (cm);Brutogewicht (kg)
1;Pomp;1;240 x 120 x 150;1.900`,
    ['1 240x120x150 1900'],
  ),
  list(
    'a Russian list',
    'mm kg',
    `
№ места;Наименование;Кол-во;Длина, мм;Ширина, мм;Высота, мм;Масса нетто, кг;Масса брутто, кг
1;Рама;1;5100;2000;2100;4100;4700
Итого;;1;;;;4100;4700`,
    ['1 5100x2000x2100 4700'],
    { skipped: [3] },
  ),
  list(
    'a Chinese list',
    'cm kg',
    `
箱号,品名,件数,长(厘米),宽(厘米),高(厘米),净重(公斤),毛重(公斤),体积(立方米)
1,机架,1,510,200,210,4100,4700,21.42
合计,,1,,,,4100,4700,21.42`,
    ['1 510x200x210 4700'],
    { skipped: [3] },
  ),
  list(
    'a header in two languages on two rows',
    'mm kg',
    `
Pos;Bezeichnung;Menge;Länge (mm);Breite (mm);Höhe (mm);Gewicht (kg)
Item;Description;Qty;Length;Width;Height;Weight
1;Welle;2;3300;900;850;950`,
    ['1 3300x900x850 950 q2'],
  ),
  list(
    'a Polish list',
    'm t',
    `
Lp.;Nazwa;Ilość;Długość [m];Szerokość [m];Wysokość [m];Masa [t]
1;Rama;2;8,4;2,5;1,2;6,3`,
    ['1 8.4x2.5x1.2 6.3 q2'],
  ),
  list(
    'a Japanese list',
    'cm kg',
    `
ケース番号,品名,個数,長さ(cm),幅(cm),高さ(cm),正味重量(kg),総重量(kg)
1,架台,2,300,100,100,500,600`,
    ['1 300x100x100 600 q2'],
  ),
  list(
    'a Czech list',
    'mm kg',
    `
Poz.;Název;Počet ks;Délka (mm);Šířka (mm);Výška (mm);Hmotnost celkem (kg)
1;Rám;4;5100;2000;2100;8000`,
    ['1 5100x2000x2100 2000 q4'],
  ),
];
