/** Selects the texts under `discussion.post` or `discussion.reply`. */
export function getPostKind({ parentPostId }: { parentPostId?: string | null }): 'post' | 'reply' {
  return parentPostId ? 'reply' : 'post';
}
