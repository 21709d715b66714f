import { fold, wordsOf } from '../text/fold';

const unitedStates =
  wordsOf(`alabama alaska arizona arkansas california colorado connecticut delaware florida georgia hawaii idaho
  illinois indiana iowa kansas kentucky louisiana maine maryland massachusetts michigan minnesota mississippi missouri montana
  nebraska nevada newhampshire newjersey newmexico newyork northcarolina northdakota ohio oklahoma oregon pennsylvania rhodeisland
  southcarolina southdakota tennessee texas utah vermont virginia washington westvirginia wisconsin wyoming districtofcolumbia puertorico`);

const elsewhere =
  wordsOf(`canada alberta britishcolumbia manitoba newbrunswick newfoundlandandlabrador novascotia ontario princeedwardisland
  quebec saskatchewan australia newsouthwales queensland southaustralia tasmania victoria westernaustralia northernterritory newzealand southafrica
  andhrapradesh himachalpradesh madhyapradesh uttarpradesh tamilnadu westbengal srilanka hongkong`);

const issuers = new Set([...unitedStates, ...elsewhere]);

/** Whether a heading such as "NEW JERSEY" is the issuer, which would otherwise pass for a name. */
export function namesIssuer(text: string): boolean {
  const key = fold(text);
  return (
    issuers.has(key.replace(/(.)(?:australia|canada|can|usa)$/, '$1')) ||
    issuers.has(key) ||
    /republi|repubblica|^reino|^estados|^koninkrijk/.test(key)
  );
}
