import type { StormReport } from '@tornado/model/storm-report';
import type { Warning } from '@tornado/model/warning';
import { getWarningTitle } from '@tornado/model/warning-names';
import { useState } from 'react';

import { Sheet } from '../../ui/sheet';
import { ViewerSheet } from '../viewer/layout/viewer-sheet';
import { AlertDetails } from './alert-details';
import { AlertHeader } from './alert-header';
import type { WarningSource } from './warning-source';
import { WarningText } from './warning-text';

interface AlertSheetProps {
  source: WarningSource;
  /** The sheet is closed while this is undefined. */
  warning: Warning | undefined;
  isInForce: boolean;
  onSelectReport: (report: StormReport) => void;
  onZoom: (warning: Warning) => void;
  onOpenList: () => void;
  onClose: () => void;
}

export function AlertSheet({
  source,
  warning,
  isInForce,
  onSelectReport,
  onZoom,
  onOpenList,
  onClose,
}: AlertSheetProps) {
  const [openTextWarningId, setOpenTextWarningId] = useState<string | null>(null);
  const title = warning ? getWarningTitle(warning) : '';

  return (
    <>
      <ViewerSheet
        title={title}
        header={
          warning && <AlertHeader warning={warning} onOpenList={onOpenList} onClose={onClose} />
        }
        isBackdropClear
        isOpen={warning !== undefined}
        onClose={onClose}
      >
        {warning && (
          <AlertDetails
            source={source}
            warning={warning}
            isInForce={isInForce}
            onSelectReport={onSelectReport}
            onOpenText={() => setOpenTextWarningId(warning.id)}
            onZoom={() => onZoom(warning)}
          />
        )}
      </ViewerSheet>
      <Sheet
        title="Issued text"
        subtitle={warning && `${title} · ${warning.issuerName}`}
        isOpen={openTextWarningId === warning?.id}
        onClose={() => setOpenTextWarningId(null)}
      >
        {warning && <WarningText textPath={source.getTextPath(warning)} />}
      </Sheet>
    </>
  );
}
