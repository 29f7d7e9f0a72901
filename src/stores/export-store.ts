import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPdfFile, type PdfFile } from '@/services/export/pdf-file';
import type { Services } from '@/services/services';

import type { AppStore } from './app-store';
import type { DiagnosticsStore } from './diagnostics-store';

export type ExportDestination = 'print' | 'share';
export type ExportFailure = 'renderFailed' | 'timedOut' | 'openFailed';

export type ExportState = {
  /** `opening` lasts for as long as the system sheet is open. */
  status: 'idle' | 'rendering' | 'opening';
  failure: ExportFailure | null;
  /** Does nothing while another export runs, because Android rejects a second share sheet. */
  exportPdf: (destination: ExportDestination) => Promise<void>;
  /** Returns to `idle`. A render that is still running then opens no sheet and reports nothing. */
  cancelExport: () => void;
};

export type ExportStore = StoreApi<ExportState>;

type ExportStoreDependencies = {
  appStore: AppStore;
  diagnosticsStore: DiagnosticsStore;
  services: Pick<Services, 'files' | 'pdfPrinter' | 'shareSheet'>;
};

export function createExportStore(dependencies: ExportStoreDependencies): ExportStore {
  const { appStore, diagnosticsStore, services } = dependencies;

  function openSystemSheet(destination: ExportDestination, { uri, title }: PdfFile): Promise<void> {
    return destination === 'print'
      ? services.pdfPrinter.openPrintDialog(uri)
      : services.shareSheet.shareFile({ uri, title, type: 'pdf' });
  }

  return createStore<ExportState>()((set, get) => {
    let cancellationCount = 0;

    async function runExport(
      destination: ExportDestination,
      isCancelled: () => boolean
    ): Promise<ExportFailure | null> {
      try {
        const file = await createPdfFile(appStore.getState().overview, services);
        if (isCancelled()) return null;
        if (file === null) return 'timedOut';
        set({ status: 'opening' });
        await openSystemSheet(destination, file);
        return null;
      } catch {
        return get().status === 'opening' ? 'openFailed' : 'renderFailed';
      }
    }

    return {
      status: 'idle',
      failure: null,

      exportPdf: async (destination) => {
        if (get().status !== 'idle') return;
        const initialCancellationCount = cancellationCount;
        const isCancelled = (): boolean => cancellationCount !== initialCancellationCount;
        set({ status: 'rendering', failure: null });
        const failure = await runExport(destination, isCancelled);
        if (isCancelled()) return;
        if (failure) diagnosticsStore.getState().record(`export.${failure}`);
        set({ status: 'idle', failure });
      },

      cancelExport: () => {
        cancellationCount += 1;
        set({ status: 'idle', failure: null });
      },
    };
  });
}
