/** The words of column headings, lower case and without accents, by what they say. */
const WORDS = {
  length:
    'l length lengths len lg lgth lng lenght long lange laenge longueur largo longitud lunghezza lungh comprimento compr comp lengte langd lengde pituus delka oal dlugosc uzunluk длина 长 長 길이',
  width:
    'w b width widths wid wd wdth widht wide breadth breite largeur larg ancho anchura larghezza largh largura breedte bredd bredde leveys sirka oaw szerokosc genislik ширина 宽 寬 幅 폭',
  height:
    'h height heights ht hgt hght heigth hight high tall hohe hoehe hauteur haut alto altura alt altezza hoogte hojd hoyde korkeus vyska oah wysokosc yukseklik высота 高 높이',
  depth: 'd depth deep tiefe profondeur profundidad fondo profondita diepte',
  thickness: 'thickness thk thick dicke epaisseur espesor',
  diameter: 'diameter dia diam od ø durchmesser diametre diametro диаметр 直径',
  size: 'size sizes dimension dimensions dims dim measurement measurements meas abmessung abmessungen maße masze dimensiones medidas dimensioni misure dimensoes afmetingen afmeting wymiary габариты размеры размер 尺寸 寸法',
  weight:
    'weight weights wt wts wgt wght weigth wieght mass masse gewicht gewichte gew poids peso pesos massa vikt vekt paino hmotnost waga masa agirlik вес масса 重 중량',
  gross: 'gross gw gwt gr grs brutto brut bruto lordo брутто 毛 総 총중량',
  net: 'net nett nw nwt netto neto liquido liq dry нетто 净 淨 正味 순중량',
  packed: 'shipping ship shipped transport packed packaged crated overall outer outside external versand',
  packing: 'packing packaging emballage embalaje embalagem imballo verpackung',
  with: 'with incl including mit inkl avec con com',
  final: 'actual final revised weighed measured verified',
  without: 'without excl excluding ohne sans sin sem senza',
  each: 'each ea per unit single einzel je pro unitaire unitario unitaria unit cad jedn stuk ед единицы одного 单 單',
  total:
    'total totals tot ttl line lot combined ext extended extension sum subtotal gesamt ges summe totale totaal complessivo calkowita laczna razem celkem общии общая итого всего всех общ 总 總 合计',
  qty: 'qty quantity quantities qnty quan quant qt count many reqd required off menge anzahl stuckzahl stueckzahl anz quantite qte nombre nb nbre cantidad cant quantita qta quantidade qtd qtde aantal antal ilosc pocet maara jumlah adet miktar количество кол 個数 数量 數量 수량',
  pieces:
    'pcs pces pieces units nos stuck stueck stk piezas pzas unidades uds pezzi pecas stuks sets szt ks kpl шт',
  packages:
    'pkgs packages crates cases cartons ctns pallets bundles boxes colli bultos packstucke мест 件数 箱数',
  piece: 'pc pce piece st pieza pezzo',
  package:
    'pkg package crate case box pallet bundle skid colis bulto collo kolli packstuck kiste caisse места',
  mark: 'mark marks mk tag marking markierung kennzeichen repere marca marque marcatura merk маркировка марка 唛头 箱号',
  code: 'id code sku ref reference part serial codigo codice referencia артикул 编号',
  number:
    'no nr num number n nº sn # pos position posicion posizione seq sr sl lp poz № номер поз 序号 番号 번호',
  item: 'item items model equipment component article artikel articulo cargo material',
  description:
    'description descriptions desc descr name nom commodity goods contents content designation bezeichnung beschreibung benennung inhalt libelle descripcion denominacion descrizione descricao omschrijving beskrivning benamning opis nazwa nazev nimike aciklama наименование описание 品名 名称 描述 품명',
  stackable:
    'stackable unstackable nonstackable stack stacking stackability stapelbar stapelbaar gerbable empilable apilable impilabile sovrapponibile empilhavel штабелируемыи 堆',
  included: 'included include',
  not: 'not non nicht niet nao cannot cant dont never',
  forbidden: 'prohibited forbidden verboten interdit prohibido',
  /** Figures that are about a piece but are not its size, weight or count. */
  decoy:
    'volume vol cbm cft cuft m3 ft3 m³ m2 m² area sq cubic volumen volumetric chargeable price cost value amount usd eur preis prix precio cog cg lcg vcg tcg schwerpunkt bearing gravity centre center capacity tare tara limit payload deck position offset density freight revenue operating operation flooded hydrotest test betriebsgewicht 体积 體積 价',
  filler: 'x in of the and de del en du di da van approx est max',
} as const;

export type Tag = keyof typeof WORDS;

export const TAGS_BY_WORD = new Map<string, Tag>();
// Where a word is listed twice, the first meaning holds.
for (const tag of Object.keys(WORDS) as Tag[]) {
  for (const word of WORDS[tag].split(' ')) if (!TAGS_BY_WORD.has(word)) TAGS_BY_WORD.set(word, tag);
}

/** Words that are also found inside longer ones: German and Dutch compounds, and scripts without spaces. */
export const STEMS = [
  ...'gewicht brutto bruto netto gesamt totaal einzel stuck lange breite hohe transport volumen preis'.split(
    ' ',
  ),
  ...[...TAGS_BY_WORD.keys()].filter((word) => /^[\u4e00-\u9fff]/.test(word)),
];
