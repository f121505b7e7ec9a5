import { billsHtml, documentName, planHtml, planWorkbook, XLSX_MIME_TYPE } from '@truckload/core/documents';
import type { Paperwork } from '@truckload/core/documents';

import { CAN_SHARE_PDF, printDocument, sharePdf } from '@/platform/print';
import { shareFile } from '@/platform/share';
import type { PaperDocument } from '@/platform/share-types';
import type { IconName } from '@/ui';

export interface PlanExport {
  title: string;
  subtitle: string;
  icon: IconName;
  needsCurrentPlan: boolean;
  send: (paperwork: Paperwork) => Promise<void>;
}

function bills(paperwork: Paperwork): PaperDocument {
  return { name: documentName(paperwork, 'bills of lading'), html: billsHtml(paperwork) };
}

const BILLS_AS_PDF: PlanExport = {
  title: 'Bills as PDF',
  subtitle: 'The same bills, as a file to send',
  icon: 'share-outline',
  needsCurrentPlan: true,
  send: (paperwork) => sharePdf(bills(paperwork)),
};

export const PLAN_EXPORTS: readonly PlanExport[] = [
  {
    title: 'Plan PDF',
    subtitle: 'A summary, then each load drawn, with its pieces in loading order',
    icon: 'document-text',
    needsCurrentPlan: false,
    send: (paperwork) => sharePdf({ name: documentName(paperwork, 'load plan'), html: planHtml(paperwork) }),
  },
  {
    title: 'Excel workbook',
    subtitle: 'Sheets for loads, placements and pieces',
    icon: 'grid',
    needsCurrentPlan: false,
    send: async (paperwork) =>
      shareFile({
        name: `${documentName(paperwork, 'load plan')}.xlsx`,
        mimeType: XLSX_MIME_TYPE,
        content: await planWorkbook(paperwork),
      }),
  },
  {
    title: 'Bills of lading',
    subtitle: 'Print one for each truck and barge',
    icon: 'print',
    needsCurrentPlan: true,
    send: (paperwork) => printDocument(bills(paperwork)),
  },
  ...(CAN_SHARE_PDF ? [BILLS_AS_PDF] : []),
];
