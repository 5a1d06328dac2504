import {
  canEditItem,
  getMimeExtension,
  ROTATION_DEGREES,
  type MediaFile,
  type Memory,
} from '@storytelling/domain';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { sharedMessages, useMessages } from '../../i18n';
import {
  useAccount,
  useAction,
  useCommit,
  useRequireWriteAccess,
  useServices,
  useStory,
} from '../../shell';
import { useToast, type IconComponent } from '../../ui';
import { messages } from './messages';

interface FileAction {
  label: string;
  icon: IconComponent;
  isBusy?: boolean;
  onPress: () => void;
}

/** What the user can do with one photo, page or recording of `memory`. */
export function useFileActions(memory: Memory, file: MediaFile): FileAction[] {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { media } = useAccount();
  const { sharing } = useServices();
  const commit = useCommit();
  const showToast = useToast();
  const requireWriteAccess = useRequireWriteAccess();
  const subjectName = useStory((view) => view.story.subjectName);
  const canEdit = useStory((view) => canEditItem(view.actor, memory));

  const exportFile = async (method: 'saveFile' | 'shareFile') => {
    const fullFile = await media.getFullFile(file);
    if (!fullFile) return showToast({ message: t('fileUnavailable') });
    const pageSuffix = memory.type === 'document' ? ` ${file.pageIndex + 1}` : '';
    const fileName = `${memory.title ?? subjectName}${pageSuffix}.${getMimeExtension(fullFile.mime)}`;
    const rotationDegrees = fullFile.mime === 'image/jpeg' ? file.rotationDegrees : 0;
    await sharing[method]({ ...fullFile, fileName, rotationDegrees });
  };
  const save = useAction(exportFile, { hasErrorToast: true });
  const share = useAction(exportFile, { hasErrorToast: true });
  const rotate = useAction(
    async () => {
      const { id: entityId, rotationDegrees } = file;
      if (!requireWriteAccess()) return;
      const fields = {
        rotationDegrees: ROTATION_DEGREES.find((degrees) => degrees > rotationDegrees) ?? 0,
      };
      await commit({ mutations: [{ entity: 'mediaFile', entityId, operation: 'update', fields }] });
    },
    { hasErrorToast: true },
  );

  return [
    {
      label: tShared('download'),
      icon: Download,
      isBusy: save.isPending,
      onPress: () => save.run('saveFile'),
    },
    {
      label: tShared('share'),
      icon: Share,
      isBusy: share.isPending,
      onPress: () => share.run('shareFile'),
    },
    ...(canEdit && memory.type !== 'voice'
      ? [{ label: t('rotate'), icon: RotateCw, onPress: rotate.run }]
      : []),
  ];
}
