import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { Clip, ClipDraft, ClipNotes } from '../types/clip';
import { storedKey, useStoredChange } from './storedData';
import { toastDone, toastError } from './toasts';

export function useClips() {
  const { board } = useServices();
  return useQuery({ queryKey: storedKey('clips'), queryFn: board.list });
}

export function useAddClip() {
  const { board } = useServices();
  return useStoredChange({
    mutationFn: (draft: ClipDraft) => board.add(draft),
    onSuccess: () => toastDone('Clip saved'),
  });
}

export function useEditClip(id: string) {
  const { board } = useServices();
  return useStoredChange({
    mutationFn: (notes: ClipNotes) => board.edit(id, notes),
    onSuccess: () => toastDone('Changes saved'),
  });
}

export function useVerifyClip(id: string) {
  const { board } = useServices();
  return useStoredChange({ mutationFn: () => board.verify(id) });
}

export function useDeleteClip(id: string) {
  const { board } = useServices();
  return useStoredChange({
    mutationFn: () => board.remove(id),
    onError: toastError,
  });
}

export function useStartBoardAfresh() {
  const { board } = useServices();
  return useStoredChange({
    mutationFn: () => board.startAfresh(),
    onError: toastError,
  }).mutate;
}

export function useShareEvidenceSheet() {
  const { board } = useServices();
  return useStoredChange({
    mutationFn: (clips: Clip[]) => board.shareSheet(clips.map(clip => clip.id)),
    onError: toastError,
  });
}
