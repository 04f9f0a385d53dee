.date-time-picker {
  width: 256px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  font: 17px Pretendard-SemiBold;
}

.date-time-picker::backdrop {
  background: rgb(0 0 0 / 50%);
}

.date-time-picker input {
  box-sizing: border-box;
  width: 100%;
  margin: 12px 0;
  padding: 12px;
  border: 1px solid #d1d5db;
  border-radius: 12px;
  font: 16px Pretendard-Regular;
}

.date-time-picker button {
  width: 50%;
  height: 44px;
  border: 0;
  background: none;
  color: #1344ff;
  font: inherit;
}
