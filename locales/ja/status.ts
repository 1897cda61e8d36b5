export const status = {
  loading: '読み込み中',
  loadFailed: 'データは削除されていません。\nもう一度お試しください。',
  writeFailed: '保存できませんでした。アプリを閉じる前に、空き容量を確保してください。',
  retryWrite: '再試行',
  unreadableRecords_other: '{{count}}件のデータを読み込めませんでした。削除はされていません。',
  notFoundTitle: 'ページが見つかりません',
  notFoundMessage: 'リンクが正しいかご確認ください。',
  crashTitle: '問題が発生しました',
  crashMessage: '画面を表示できませんでした。\nノートの内容は残っています。',
  backToNotes: 'ノート一覧に戻る',
};
