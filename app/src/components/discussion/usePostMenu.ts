import type { Post } from '@runback/core/api/posts';
import { useState } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { SheetControls } from '../ui';

interface PostMenuState extends SheetControls {
  /** Stays set after the menu closes, for the dialog that an item opens. */
  post: Post | undefined;
  openMenu: (post: Post) => void;
}

/** The state of a screen's single `PostMenu`. List rows are recycled, so they cannot hold it. */
export function usePostMenu(): PostMenuState {
  const [post, setPost] = useState<Post>();
  const { isOpen, onOpen, onClose } = useDisclosure();

  function openMenu(selectedPost: Post): void {
    setPost(selectedPost);
    onOpen();
  }
  return { post, isOpen, onClose, openMenu };
}
