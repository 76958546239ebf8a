import { PAPERS } from '@roadtill/core';
import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, ButtonRow, FilterPills, HeaderAction, Screen } from '../../components/index.js';
import { useServices } from '../../store/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { useDocumentOutput } from './useDocumentOutput.js';
import { usePaper } from './usePaper.js';

const PAPER_OPTIONS = Object.entries(PAPERS).map(([value, { label }]) => ({ value, label }));

/**
 * A whole screen that previews a document, and shares, downloads or prints it. `children` are controls and notices.
 *
 * @param {object} [props.document] Memoized `{ fileName, renderHtml(paper), serverPdf?, onBeforeOutput? }`. A browser
 *   gets its PDF from `serverPdf` (`{ path, params? }`), and opens its print dialog when there is none.
 * @param {ReactNode} [props.placeholder] Shown while there is no `document`.
 */
export function DocumentViewer({ title, document, placeholder, children }) {
  const styles = useStyles();
  const { isExtraWide } = useTheme();
  const { DocumentPreview } = useServices().components;
  const [paper, setPaper] = usePaper();
  const html = useMemo(() => document?.renderHtml(paper), [document, paper]);
  const { sharePdf, downloadPdf, printDocument } = useDocumentOutput(document, { html, paper });

  const paperPills = <FilterPills wrap label="Paper" options={PAPER_OPTIONS} value={paper} onChange={setPaper} />;
  const footer = (
    <ButtonRow>
      <Button kind="secondary" icon="download" title="Download" disabled={!document} onPress={downloadPdf} />
      <Button icon="share" title="Share" disabled={!document} onPress={sharePdf} />
    </ButtonRow>
  );

  return (
    <Screen
      title={title}
      scroll={false}
      actions={<HeaderAction icon="print" title="Print" disabled={!document} onPress={printDocument} />}
      footer={footer}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {isExtraWide ? (
          <View style={styles.sidePanel}>
            {children}
            {paperPills}
          </View>
        ) : (
          children
        )}
        <View style={[styles.preview, document && styles.paper]}>
          {document ? <DocumentPreview html={html} title={`${title} preview`} /> : placeholder}
        </View>
        {!isExtraWide && document && paperPills}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, isExtraWide, radii, sizes }) => ({
  content: {
    flexGrow: 1,
    flexDirection: isExtraWide ? 'row-reverse' : 'column',
    gap: isExtraWide ? 24 : sizes.gap,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 12,
  },
  sidePanel: { width: 340, gap: sizes.gap },
  preview: { flex: 1, minHeight: 360 },
  paper: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
