import { useTranslation } from 'react-i18next';

const MEGABYTE = 1024 ** 2;
const GIGABYTE = 1024 ** 3;

function roundUpToTenth(value: number): number {
  return Math.ceil(value * 10) / 10;
}

export function useFileSizeLabel(): (sizeBytes: number) => string {
  const { t } = useTranslation();
  return (sizeBytes) =>
    sizeBytes < GIGABYTE
      ? t('upload.megabytes', { size: roundUpToTenth(sizeBytes / MEGABYTE) })
      : t('upload.gigabytes', { size: roundUpToTenth(sizeBytes / GIGABYTE) });
}
