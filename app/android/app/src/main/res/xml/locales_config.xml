<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
  <locale android:name="en"/>
  <locale android:name="lv"/>
  <locale android:name="lt"/>
  <locale android:name="et"/>
</locale-config>
