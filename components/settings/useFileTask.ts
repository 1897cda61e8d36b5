import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileError } from '@/lib/export/FileError';
import { MAX_FILE_MEGABYTES } from '@/lib/export/readTextFile';

export type FileTaskName = 'backup' | 'restore' | 'import';

type FileTaskState = {
  runningTaskName: FileTaskName | null;
  /** Why the last task was rejected, in the user's language. */
  failure: { title: string; message: string } | null;
  runTask: (name: FileTaskName, task: () => Promise<void>) => Promise<void>;
  clearFailure: () => void;
};

export function useFileTask(): FileTaskState {
  const { t } = useTranslation();
  const [runningTaskName, setRunningTaskName] = useState<FileTaskName | null>(null);
  const [failure, setFailure] = useState<FileTaskState['failure']>(null);

  async function runTask(name: FileTaskName, task: () => Promise<void>): Promise<void> {
    setRunningTaskName(name);
    try {
      await task();
    } catch (error) {
      setFailure({
        title: t(`data.${name}.failureTitle`),
        message:
          error instanceof FileError
            ? t(`data.fileErrors.${error.code}`, { megabytes: MAX_FILE_MEGABYTES })
            : t(name === 'backup' ? 'data.shareFailed' : 'data.readFailed'),
      });
    } finally {
      setRunningTaskName(null);
    }
  }

  return { runningTaskName, failure, runTask, clearFailure: () => setFailure(null) };
}
