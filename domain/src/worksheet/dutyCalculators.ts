import type { State } from '../values/states';

/** Each revenue office's own calculator. We quote no rate: rates change yearly, and concessions turn on the buyer. */
export const DUTY_CALCULATORS: Record<State, string> = {
  NSW: 'https://www.apps09.revenue.nsw.gov.au/erevenue/calculators/landsalesimple.php',
  VIC: 'https://www.sro.vic.gov.au/buying-property/land-transfer-stamp-duty/land-transfer-stamp-duty-calculator',
  QLD: 'https://qro.qld.gov.au/duties/transfer-duty/calculate/',
  WA: 'https://www.wa.gov.au/service/financial-management/taxation-and-duty/calculate-your-transfer-duty',
  SA: 'https://www.revenuesa.sa.gov.au/stamp-duty-land/calculate-stamp-duty',
  TAS: 'https://www.sro.tas.gov.au/property-transfer-duties/property-transfer-duty-calculator',
  ACT: 'https://www.revenue.act.gov.au/help-and-resources/calculators/calculate-your-conveyance-duty',
  NT: 'https://nt.gov.au/property/buying-and-selling-a-home/settle-the-sale/stamp-duty-buying-or-selling-a-home/conveyance-calculator',
};
