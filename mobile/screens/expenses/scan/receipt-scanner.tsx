import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { useDialog } from '@/components';
import { receiptSizeOf, regionOf, turned, WHOLE_PHOTO } from '@/features/expenses/crop';
import { useT } from '@/i18n';
import { compressPhoto, openPhoto, turnPhoto, type Photo } from '@/services/photos';

import { CameraStep } from './camera-step';
import { CropStep } from './crop-step';

// Well below the limit, so that it passes a weak signal before the request times out.
const TARGET_BYTES = 350_000;

interface Props {
  /** There is no form to go back to, so Back leaves the screen. */
  isFirstStep: boolean;
  /** With the finished image's address, if there is one. */
  onClose: (uri?: string) => void;
}

/** Takes or chooses a photo, crops it and compresses it. */
export function ReceiptScanner({ isFirstStep, onClose }: Props): ReactNode {
  const t = useT();
  const ask = useDialog();
  const [photo, setPhoto] = useState<Photo>();
  const [frame, setFrame] = useState(WHOLE_PHOTO);
  const [busy, setBusy] = useState(false);
  const running = useRef<symbol>(null);

  usePreventRemove(photo !== undefined || !isFirstStep, () => {
    running.current = null;
    setBusy(false);
    if (photo) setPhoto(undefined);
    else onClose();
  });

  /** One slow step at a time. Its result is dropped if the person has gone back meanwhile. */
  function run<Result>(work: () => Promise<Result>, apply: (result: Result) => void): void {
    if (running.current) return;
    const turn = (running.current = Symbol());
    const end = (then: () => void): void => {
      if (running.current !== turn) return;
      running.current = null;
      setBusy(false);
      then();
    };
    setBusy(true);
    work().then(
      (result) => end(() => apply(result)),
      () =>
        end(
          () =>
            void ask({
              tone: 'danger',
              title: t('expenses.camera.failed'),
              message: t('expenses.camera.failedDetail'),
            }),
        ),
    );
  }

  if (!photo) {
    return (
      <CameraStep
        busy={busy}
        onSkip={isFirstStep ? () => onClose() : undefined}
        onPhoto={(source) =>
          run(
            () => source().then((uri) => (uri === null ? undefined : openPhoto(uri))),
            (opened) => {
              setPhoto(opened);
              setFrame(WHOLE_PHOTO);
            },
          )
        }
      />
    );
  }

  const region = regionOf(frame, photo);
  return (
    <CropStep
      {...{ photo, frame, busy }}
      onFrame={setFrame}
      onTurn={() =>
        run(
          () => turnPhoto(photo),
          (next) => {
            setPhoto(next);
            setFrame(turned);
          },
        )
      }
      onDone={() =>
        run(
          () => compressPhoto(photo, region, receiptSizeOf(region), TARGET_BYTES),
          ({ uri }) => onClose(uri),
        )
      }
    />
  );
}
