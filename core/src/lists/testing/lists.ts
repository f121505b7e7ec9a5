import type { ShownUnits } from './read';

/** Made-up lists in the layouts of the trade, each with what it must read as. */
export interface SampleList {
  name: string;
  text: string;
  units: ShownUnits;
  pieces: string[];
  /** Row numbers. */
  red?: number[];
  skipped?: number[];
}

const list = (
  name: string,
  units: ShownUnits,
  text: string,
  pieces: string[],
  rows: Pick<SampleList, 'red' | 'skipped'> = {},
): SampleList => ({
  name,
  units,
  text: text.replace(/^\n/, ''),
  pieces,
  ...rows,
});

export const SAMPLE_LISTS: SampleList[] = [
  list(
    "a steel detailer's list",
    'in lb',
    `
PC MK,DESCRIPTION,QTY,L,W,H,WT EA,TOTAL WT,STACK?
007,Girder,2,"40'-6""","2'-0""","3' 4 1/2""","12,500#","25,000#",N
1.10,Bin,1,18 ft 3 in,8’ 6”,9',"7,250 lbs","7,250 lbs",Y
,TOTAL,3,,,,,"32,250",`,
    ['007 486x24x40.5 12500 q2', '1.10 219x102x108 7250 stack'],
    { skipped: [4] },
  ),
  list(
    'feet and inches in columns of their own',
    'in lb',
    `
Tag,Item,Length,,Width,,Height,,Weight
,,ft,in,ft,in,ft,in,lbs
E-1,Exchanger,40,6,8,,9,11.5,41000
E-2,Saddle,,10,4,2,3,0,350`,
    ['E-1 486x96x119.5 41000', 'E-2 10x50x36 350'],
  ),
  list(
    'the same length in feet and again in inches',
    'in lb',
    `
Tag,Length (ft),Length (in),Width (ft),Width (in),Height (ft),Height (in),Weight (lb)
E-1,40.5,486,8,96,0.5,6,4100`,
    ['E-1 486x96x6 4100'],
  ),
  list(
    "a crane maker's transport sheet",
    'ft lb',
    `
TRANSPORT DATA - CRAWLER CRANE
Component,Qty,Length ft,Width ft,Height ft,Weight lb
Basic crane,,,,,
Upperworks,1,38.5,9.8,10.5,"88,200"
Crawler frame,2,31,4.5,4.6,"44,100"
Counterweights,,,,,
Slab,8,7,7,1.5,"22,000"
* Weights may vary by 3%`,
    ['Upperworks 38.5x9.8x10.5 88200', 'Crawler frame 31x4.5x4.6 44100 q2', 'Slab 7x7x1.5 22000 q8'],
    { skipped: [1, 3, 6, 8] },
  ),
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
    "a forwarder's list with packages and their contents",
    'cm kg',
    `
Case No.,Description of Goods,Q'ty,No. of Pkgs,N.W. (KGS),G.W. (KGS),Meas. (L*W*H) CM,CBM
A-1,Bolts,4000,1,800,860,120*100*90,1.08
A-2,Valves,24,1,"1,150","1,260",200*110*100,2.2
,Total: 2 cases,,2,"1,950","2,120",,3.28`,
    ['A-1 120x100x90 860', 'A-2 200x110x100 1260'],
    { skipped: [4] },
  ),
  list(
    'units on a row of their own',
    'm t',
    `
Tag,Description,Length,Width,Height,Weight
,,(m),(m),(m),(MT)
V-101,Column,32.5,3.6,3.8,74.2`,
    ['V-101 32.5x3.6x3.8 74.2'],
  ),
  list(
    'a header over three rows',
    'mm kg',
    `
,,Shipping data,,,
No,Name,Dimensions,,,Weight
,,L,W,H,
,,mm,mm,mm,kg
1,Fan,1300,1300,1450,350`,
    ['1 1300x1300x1450 350'],
    { skipped: [1] },
  ),
  list(
    'units in a footnote',
    'mm kg',
    `
Mark,Length,Width,Height,Weight
A,5100,2000,2100,4700
"All dimensions are in mm, weights in kg."`,
    ['A 5100x2000x2100 4700'],
    { skipped: [3] },
  ),
  list(
    'units above the header, beside decoy columns',
    'cm kg',
    `
,,,Weights in:,Kilograms,,
,,,Lengths in:,Centimeters,,
SKU,Name,Bundle Length,Length,Width ,Height ,Bundle Weight,Weight ,Quantity,Max load
2,Fan,9,130,130,145,9,350,4,900`,
    ['2 130x130x145 350 q4'],
    { skipped: [1, 2] },
  ),
  list(
    '"in" as a word and as a unit',
    'in lb',
    `
Units: in / lb
Mark,Length,Width,Height,Weight
A,100,50,50,1000`,
    ['A 100x50x50 1000'],
    { skipped: [1] },
  ),
  list(
    '"Length in mm"',
    'mm kg',
    `
Mark,Length in mm,Width in mm,Height in mm,Weight in kg
A,5100,2000,2100,4700`,
    ['A 5100x2000x2100 4700'],
  ),
  list(
    'one unit for three sides',
    'cm kg',
    `
Mark,Length (cm),Width,Height,W (kg)
A,510,200,210,4700`,
    ['A 510x200x210 4700'],
  ),
  list(
    'a unit for each row',
    'in lb',
    `
Part,L,W,H,Dim UOM,Weight,Wt UOM
A,100,50,50,IN,1000,LB
B,254,127,127,CM,453.59237,KG`,
    ['A 100x50x50 1000', 'B 100x50x50 1000'],
  ),
  list(
    'a database export',
    'in lb',
    `
piece_id,pieceName,lengthIn,width_in,HEIGHT_IN,weightLb,quantity,is_stackable
17,Skid,144,72,66,8200.0,2.0,TRUE`,
    ['17 144x72x66 8200 q2 stack'],
  ),
  list(
    'sizes in another order',
    'mm kg',
    `
Panel,H x W x D (mm),Mass (kg)
MCC-1,2300 x 4800 x 600,2100`,
    ['MCC-1 600x4800x2300 2100'],
  ),
  list(
    'sizes with their letters and units',
    'in lb',
    `
Tag,Dims,Weight
A,"120""L x 48""W x 50""H",900 lb
B,H 50 x L 120 x W 48 in,0.45 short tons
C,"10' x 4' x 4'-2""",900#
D,3048x1219.2x1270mm,900 lbs.
E,Ø 48 x 120 in,900 lb`,
    ['A 120x48x50 900', 'B 120x48x50 900', 'C 120x48x50 900', 'D 120x48x50 900'],
    { red: [6] },
  ),
  list(
    '"Dimensions" merged over three columns',
    'cm kg',
    `
No.,Description,Dimensions (cm),,,,,Gross (kg)
1,Crate,520,x,230,x,250,7400`,
    ['1 520x230x250 7400'],
  ),
  list(
    'vessels by diameter',
    'ft lb',
    `
Tag,Length (ft),Diameter (ft),Shipping weight (lb),Operating weight (lb)
V-1,60,10,85000,240000`,
    ['V-1 60x10x10 85000'],
  ),
  list(
    'empty and operating weights',
    'ft lb',
    `
Tag,L (ft),W (ft),H (ft),Operating weight (lb),Empty weight (lb)
V-1,60,10,10,240000,85000`,
    ['V-1 60x10x10 85000'],
  ),
  list(
    'width, depth and height',
    'in lb',
    `
Model,Width (in),Depth (in),Height (in),Weight (lb)
UPS-1,60,36,80,2200`,
    ['UPS-1 36x60x80 2200'],
  ),
  list(
    'centres of gravity beside the sizes',
    'mm t',
    `
Tag,CoG length (mm),CoG height (mm),Length (mm),Width (mm),Height (mm),Weight (t)
T-1,4100,1900,8200,3400,4300,"96,500"`,
    ['T-1 8200x3400x4300 96.5'],
  ),
  list(
    'a gross weight for the line beside a net weight each',
    'cm kg',
    `
Item,Qty,L cm,W cm,H cm,Unit net weight kg,Gross weight kg
1,4,200,100,100,500,2200
2,1,200,100,100,700,760`,
    ['1 200x100x100 550 q4', '2 200x100x100 760'],
  ),
  list(
    'line weights that only the total gives away',
    'cm kg',
    `
Item,Qty,L cm,W cm,H cm,Gross weight kg
1,4,200,100,100,2200
2,1,200,100,100,760
Total,5,,,,2960`,
    ['1 200x100x100 550 q4', '2 200x100x100 760'],
    { skipped: [4] },
  ),
  list(
    'weights each that the total confirms',
    'cm kg',
    `
Item,Qty,L cm,W cm,H cm,Weight kg
1,4,200,100,100,550
2,1,200,100,100,760
,5,,,,2960`,
    ['1 200x100x100 550 q4', '2 200x100x100 760'],
    { skipped: [4] },
  ),
  list(
    'subtotals, a repeated header and a signature',
    'in lb',
    `
Mark,Description,L (in),W (in),H (in),Weight (lb)
A1,Total station crate,40,30,30,200
A2,Skid,100,50,50,1000
,Subtotal area A,,,,1200
Page 1 of 2,,,,,
Mark,Description,L (in),W (in),H (in),Weight (lb)
B1,Skid,100,50,50,3000
3 pieces,,,,,4200
Prepared by:,Shipping desk,,Date:,2026-03-02,`,
    ['A1 40x30x30 200', 'A2 100x50x50 1000', 'B1 100x50x50 3000'],
    { skipped: [4, 5, 6, 8, 9] },
  ),
  list(
    'a total that adds up the sizes too',
    'in lb',
    `
Mark,L (in),W (in),H (in),Weight (lb)
A,100,50,50,1000
B,120,40,30,500
,220,90,80,1500`,
    ['A 100x50x50 1000', 'B 120x40x30 500'],
    { skipped: [4] },
  ),
  list(
    'a second table in other units and another order',
    'in lb',
    `
Mark,Length (in),Width (in),Height (in),Weight (lb)
A,100,50,50,1000

Parts from Europe
Mark,Weight (kg),Height (cm),Width (cm),Length (cm)
B,453.59237,127,127,254`,
    ['A 100x50x50 1000', 'B 100x50x50 1000'],
    { skipped: [4, 5] },
  ),
  list(
    'pieces whose figures are still to come',
    'in lb',
    `
Mark,Description,Qty,L (in),W (in),H (in),Weight (lb)
A,Skid,1,100,50,50,1000
B-2,Gearbox,,,,,
C,Hood,1,TBD,TBD,TBD,TBD
D,Motor,1,,,,1000
E,Fan,1,100,50,50,#REF!`,
    ['A 100x50x50 1000'],
    { red: [3, 4, 5, 6] },
  ),
  list(
    'a thousands comma without quotes',
    'in lb',
    `
Mark,L (in),W (in),H (in),Weight (lb),Qty,Notes
A,100,50,50,900,1,
B,100,50,50,12,500,1,
C,100,50,50,800,1,`,
    ['A 100x50x50 900', 'C 100x50x50 800'],
    { red: [3] },
  ),
  list(
    'a thousands comma without quotes, in every row',
    'in lb',
    `
Mark,L (in),W (in),H (in),Weight (lb),Qty,Notes
B,100,50,50,12,500,1,`,
    [],
    { red: [2] },
  ),
  list(
    'a stray quote',
    'in lb',
    `
Mark,Description,L (in),W (in),H (in),Weight (lb)
A,"Big" tank,100,50,50,900
B,"6 inch pipe,100,50,50,800
C,"Skid, small",100,50,50,700`,
    ['A 100x50x50 900', 'B 100x50x50 800', 'C 100x50x50 700'],
  ),
  list(
    'columns lined up in an e-mail',
    'ft lb',
    `
Hello, here is the list:

Tag    Description    Length ft   Width ft   Height ft   Weight lb   Qty
T1     Crane mat      20          4          1           4,000       8
T2     Hopper         14.5                   9           6,100       1

Thanks`,
    ['T1 20x4x1 4000 q8'],
    { red: [5], skipped: [1, 7] },
  ),
  list(
    'a Markdown table',
    'm kg',
    `
| Tag | L (m) | W (m) | H (m) | kg |
|---|---|---|---|---|
| T1 | 6.1 | 2.4 | 2.6 | 4,000 |`,
    ['T1 6.1x2.4x2.6 4000'],
    { skipped: [2] },
  ),
  list(
    '"Do not stack"',
    'in lb',
    `
Mark,L (in),W (in),H (in),Weight (lb),Do not stack
A,100,50,50,900,yes
B,100,50,50,900,no
C,100,50,50,900,`,
    ['A 100x50x50 900', 'B 100x50x50 900 stack', 'C 100x50x50 900'],
  ),
  list(
    'Swiss and Indian thousands',
    'mm kg',
    `
Mark;L mm;W mm;H mm;Weight kg
A;12'000;2'400;2'600;8'400.5
B;12000;4000;4000;1,20,000`,
    ['A 12000x2400x2600 8400.5', 'B 12000x4000x4000 120000'],
  ),
  list(
    'metres with three decimals and a comma',
    'm kg',
    `
Mark;L (m);W (m);H (m);Weight (kg)
A;12,192;2,438;2,591;4.000`,
    ['A 12.192x2.438x2.591 4000'],
  ),
  list(
    'thousands with a point, and nothing else to go by',
    'mm kg',
    `
Mark,L (mm),W (mm),H (mm),Weight (kg)
A,5100,2000,2100,4.700`,
    ['A 5100x2000x2100 4700'],
  ),
  list(
    'a point as both decimal and thousands mark',
    'm kg',
    `
Mark,L (m),W (m),H (m),Weight (kg)
A,6.25,2.4,2.85,12.400
B,1.2,0.8,0.9,350`,
    ['B 1.2x0.8x0.9 350'],
    { red: [2] },
  ),
  list(
    'an address block that mentions weight and size',
    'cm kg',
    `
Shipper:,Example Works,,Gross weight:,"7,750 kg"
Consignee:,Example Mill,,Max length:,5.2 m
Item No,Qty,Description,Length (cm),Width (cm),Height (cm),Weight (kg),Unit price
1,1,Tank,520,230,250,7400,"12,000.00"
2,1 set,Fan,130,130,145,approx. 350,900.00`,
    ['1 520x230x250 7400', '2 130x130x145 350'],
    { skipped: [1, 2] },
  ),
  list(
    '"No." as the count of pieces',
    'in lb',
    `
Mark,No. Req'd,Description,Length (in),Width (in),Height (in),Wt. (lb)
B1,6,Beam,480,12,24,3200`,
    ['B1 480x12x24 3200 q6'],
  ),
  list(
    '"# of pcs" and "Wt/pc"',
    'in lb',
    `
Line #,# Pcs,Commodity,Len ("),Wid ("),Hgt ("),Wt/pc (#),Wt/line (#)
1,6,Beam,480,12,24,3200,19200`,
    ['1 480x12x24 3200 q6'],
  ),
  list(
    'a line total headed by its unit alone',
    'in lb',
    `
Mark,Pieces,L in,W in,H in,Total lbs
B1,6,480,12,24,19200`,
    ['B1 480x12x24 3200 q6'],
  ),
  list(
    'weight per foot beside the weight',
    'ft lb',
    `
Mark,Length (ft),Width (ft),Height (ft),Weight per ft (lb),Weight (lb)
B1,40,1,2,80,3200`,
    ['B1 40x1x2 3200'],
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
    'a total for each piece',
    'in lb',
    `
Item,Qty,Total weight each (lb),L (in),W (in),H (in)
1,2,1000,100,50,50`,
    ['1 100x50x50 1000 q2'],
  ),
  list(
    'bare and packed sizes',
    'm kg',
    `
Tag,Equipment dimensions (mm),,,Packing dimensions (mm),,,Weight (kg),
,L,W,H,L,W,H,Net,Gross
A,5000,2000,2000,5200,2200,2300,4000,4400`,
    ['A 5.2x2.2x2.3 4400'],
  ),
  list(
    'ft-in and kips',
    'in lb',
    `
Mark,Length (ft-in),Width (ft-in),Height (ft-in),Weight (kips)
A,40-6,8-0,9-6 1/2,41.5`,
    ['A 486x96x114.5 41500'],
  ),
  list(
    'two systems in each cell',
    'mm kg',
    `
Mark,Length mm (in),Width mm (in),Height mm (in),Weight kg (lb)
A,2540 (100),1270 (50),1270 (50),454 (1000)`,
    ['A 2540x1270x1270 454'],
  ),
  list(
    'a total that gives the largest sizes',
    'm kg',
    `
Item,L (m),W (m),H (m),Weight (kg)
1,6,2,2,4000
2,8,2,3,5000
,8,2,3,9000
Max,8,2,3,5000`,
    ['1 6x2x2 4000', '2 8x2x3 5000'],
    { skipped: [4, 5] },
  ),
  list(
    "a careless sum of weights each, beside the lines' weights",
    'cm kg',
    `
Item,Qty,L cm,W cm,H cm,Gross kg,Sum
1,4,200,100,100,550,2200
2,2,200,100,100,300,600
Total,6,,,,850,2800`,
    ['1 200x100x100 550 q4', '2 200x100x100 300 q2'],
    { skipped: [4] },
  ),
  list(
    'cartons and their contents',
    'cm kg',
    `
Item,Cartons,Pcs/Ctn,Total Qty,L cm,W cm,H cm,G.W./CTN (kg),Total G.W. (kg)
1,4,20,80,100,100,100,55,220`,
    ['1 100x100x100 55 q4'],
  ),
];
