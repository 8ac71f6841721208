import { useTexts } from '../../i18n';
import { Button, IconButton, type ButtonProps } from '../../ui';
import { exportButtonTexts } from './texts';
import { useExport, type BuildFile } from './use-export';

interface ExportButtonProps extends Pick<ButtonProps, 'label' | 'style'> {
  iconOnly?: boolean;
  /** Undefined while its input is loading. */
  buildFile: BuildFile | undefined;
}

/** Once a build reports progress, the button shows it and cancels the build. */
export function ExportButton({ label, buildFile, iconOnly, style }: ExportButtonProps) {
  const t = useTexts(exportButtonTexts);
  const { start, cancel, isRunning, progress } = useExport();
  const Control = iconOnly ? IconButton : Button;
  if (progress && progress < 1) {
    return (
      <Control style={style} icon="x" label={t('cancelAt', { percent: Math.floor(progress * 100) })} onPress={cancel} />
    );
  }
  return (
    <Control
      style={style}
      icon="share"
      label={label}
      disabled={!buildFile}
      loading={isRunning}
      onPress={() => buildFile && start(buildFile)}
    />
  );
}
