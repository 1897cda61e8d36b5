export const deletedNotes = {
  title: '最近削除したノート',
  retention: '削除後{{dayCount}}日間は復元できます。',
  emptyTitle: '削除したノートはありません',
  remainingDays_other: 'あと{{count}}日',
  restore: '復元',
  restored: 'ノートを復元しました',
  purge: '完全に削除',
  purgeAll: 'すべて削除',
  purgeTitle_other: '{{count}}件を完全に削除しますか？',
  purgeMessage: 'この操作は取り消せません。',
};
