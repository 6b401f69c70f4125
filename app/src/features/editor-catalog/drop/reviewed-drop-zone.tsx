import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSingleMutation } from '@/data/use-single-mutation';
import { DropZone } from '@/panels/uploads/drop-zone';
import type { PickedFile } from '@/platform/picked-file';
import { Failure } from '@/ui/notice';
import { carryOut } from './carry-out';
import { DropReview } from './drop-review';
import type { DropPlan } from './plan-drop';

interface Props {
  titleId: string;
  label: string;
  dropLabel: string;
  texts?: boolean;
  plan: (files: PickedFile[]) => Promise<DropPlan>;
}

/** Shows what the files would become before anything is saved. A lone video needs no such check. */
export function ReviewedDropZone({ titleId, plan, ...labels }: Props): ReactNode {
  const planning = useMutation({
    async mutationFn(files: PickedFile[]) {
      const planned = await plan(files);
      if (files.length > 1 || !planned.additions[0]?.video) return planned;
      await carryOut(titleId, planned);
    },
  });
  const sending = useSingleMutation({
    mutationFn: (planned: DropPlan) => carryOut(titleId, planned),
    onSuccess: planning.reset,
  });
  const toReview = planning.data;

  return (
    <>
      <DropZone multiple busy={planning.isPending} onFiles={planning.mutate} {...labels} />
      <Failure error={planning.error} />
      {toReview && (
        <DropReview
          plan={toReview}
          action={sending}
          onConfirm={() => sending.mutate(toReview)}
          onClose={planning.reset}
        />
      )}
    </>
  );
}
