import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/services/api/client';
import { useServices } from '@/services/ServicesProvider';
import { useSession } from '@/services/session/SessionContext';
import type { Worksheet } from '@/services/worksheets/types';

/** Downloads the worksheet's PDF and hands it to the system's print dialog or share sheet. */
export function useWorksheetPdf({
  id,
  subject,
}: Worksheet): UseMutationResult<void, Error, 'print' | 'share'> {
  const { t } = useTranslation();
  const { api, files } = useServices();
  const { accountId } = useSession();
  return useMutation({
    mutationFn: async (action) => {
      const content = await unwrapResponse(
        api.GET('/worksheets/{worksheet_id}/pdf', {
          params: { path: { worksheet_id: id } },
          parseAs: 'arrayBuffer',
        }),
      );
      // Whoever receives the file sees its name.
      const path = `${accountId}/worksheets/${id}/${t(`practice.worksheet.title.${subject}`)}.pdf`;
      await files.writeFile(path, new Uint8Array(content));
      await (action === 'print' ? files.printPdf(path) : files.shareFile(path, 'application/pdf'));
    },
  });
}
