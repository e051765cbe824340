search: { ja: 検索, en: Search }
all_industries: { ja: すべての業界, en: All industries }
all_units: { ja: すべてのユニット, en: All units }
status: { ja: 状態, en: Status }
live: { ja: 使用中, en: In use }
removed: { ja: 削除済み, en: Removed }
access: { ja: 料金区分, en: Access }
free: { ja: 無料, en: Free }
paid: { ja: プレミアム, en: Premium }
last_change: { ja: 最終更新, en: Last change }
japan_time:
  ja: '{time}（日本時間）'
  en: '{time} (Japan time)'
unedited: { ja: 初期データのままです, en: Not changed since installation }
order: { ja: 並び順, en: Order }
position: { ja: 移動先の番号（Enterで確定）, en: New position (press Enter) }
up: { ja: 上へ移動, en: Move up }
down: { ja: 下へ移動, en: Move down }
reorder_help:
  ja: 矢印を押すか、番号を入力してEnterを押すと、並び順がすぐにアプリに反映されます。
  en: Use the arrows, or type a position and press Enter. The app follows at once.
pages: { ja: ページ, en: Pages }
range:
  ja: '{total:,}件中 {first:,}〜{last:,}件'
  en: '{first:,}–{last:,} of {total:,}'
previous: { ja: 前へ, en: Previous }
next: { ja: 次へ, en: Next }
empty: { ja: まだ登録されていません。, en: Nothing has been added yet. }
no_match: { ja: 条件に合う項目はありません。, en: Nothing matches this search. }
none_removed: { ja: 削除済みの項目はありません。, en: Nothing has been removed. }
show_all: { ja: すべて表示, en: Show all }
choose: { ja: 選択してください, en: Choose… }
not_set: { ja: 指定なし, en: Not set }
required: { ja: 必須, en: Required }
checked: { ja: はい, en: 'Yes' }
unchecked: { ja: いいえ, en: 'No' }
guide: { ja: ヒント, en: Tips }
save: { ja: 保存, en: Save }
saved: { ja: 保存しました。, en: Saved. }
unsaved: { ja: まだ保存されていません, en: Not saved yet }
invalid:
  ja: 保存できませんでした。赤く表示された項目をご確認ください。
  en: Not saved. Check the fields marked in red.
conflict:
  ja: まだ保存されていません。編集中に {editor} がこの項目を変更しました（{time}）。下の違いを確認し、必要な変更を反映してから保存してください。
  en: Not saved. {editor} changed this item at {time}, while you were editing. Compare the versions, copy what you want to keep, then save.
unknown_editor: { ja: システム管理者, en: An administrator }
discard: { ja: 自分の変更を破棄する, en: Discard my changes }
overwrite: { ja: この内容で上書き保存, en: Overwrite with my version }
field: { ja: 項目, en: Field }
stored_value: { ja: 現在保存されている内容, en: Saved version }
typed_value: { ja: あなたの入力, en: Your version }
remove: { ja: 削除, en: Remove }
confirm_removal:
  ja: 削除する
  en: Yes, remove it
removed_notice:
  ja: 削除済みのため、アプリには表示されません。編集するには復元してください。
  en: This item is removed and does not appear in the app. Restore it to edit it.
removed_conflict:
  ja: 編集中にこの項目が削除されたため、保存されていません。入力内容をコピーしてから復元してください。
  en: Not saved, because this item was removed while you were editing. Copy what you typed, then restore it.
restore: { ja: 復元, en: Restore }
restored: { ja: 復元しました。, en: Restored. }
not_restored:
  ja: 復元できませんでした。{reason}
  en: Not restored. {reason}
