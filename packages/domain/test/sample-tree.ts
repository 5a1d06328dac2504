import { parseFamilyTree } from '../src/gedcom/parse-family-tree';

export function createGedcom(records, charset = 'UTF-8') {
  return `0 HEAD\n1 GEDC\n2 VERS 5.5.1\n1 CHAR ${charset}\n${records.trim()}\n0 TRLR\n`;
}

export function parseTree(content) {
  const result = parseFamilyTree(Buffer.from(content));
  if (!result.ok) throw new Error(`parseFamilyTree failed with reason ${result.reason}`);
  return result.tree;
}

/** A fictional family. The subject is @I1@. */
export const SAMPLE_RECORDS = `
0 @I1@ INDI
1 NAME Inés María /Quiroga/
2 NICK Nena
2 _MARNM Okafor
1 BIRT
2 DATE 3 MAR 1944
2 PLAC Córdoba, , Argentina
3 MAP
4 LATI S31.4166667
4 LONG W64.1833333
1 BIRT
2 DATE 1945
1 OCCU Piano tu
2 CONC ner
2 DATE FROM JUN 1966 TO 1999
1 GRAD
2 DATE ABT 1962
1 RESI
2 DATE 1974
2 ADDR
3 CITY Leeds
3 CTRY England
1 EVEN
2 TYPE First concert
2 DATE 1980
1 EDUC Night school
1 DEAT Y
1 CHAN
2 DATE 1 JAN 2020
1 FAMS @F1@
1 FAMC @F2@
0 @I2@ INDI
1 NAME Chidi /Okafor/
0 @I3@ INDI
1 NAME Inés /Okafor/
1 BIRT
2 DATE 20 JUL 1970
0 @I4@ INDI
1 NAME
2 GIVN Tomás
2 SURN Quiroga
1 DEAT
2 DATE BEF 1990
0 @F1@ FAM
1 HUSB @I2@
1 WIFE @I1@
1 CHIL @I3@
1 CHIL @MISSING@
1 MARR
2 DATE 15 JUN 1968
0 @F2@ FAM
1 HUSB @I4@
1 CHIL @I1@
1 MARR
2 DATE 1940
`;
