<h2>{{ language.select("What is deleted", "삭제되는 정보") }}</h2>
<ul>
  <li>{{ language.select("Your email address, nickname and profile", "이메일 주소, 닉네임, 프로필") }}</li>
  <li>{{ language.select("Your posts, comments, listings and photos", "게시물, 댓글, 판매글, 사진") }}</li>
  <li>{{ language.select("Your entries and delivery details. A prize that you haven't received goes to the next in line.", "응모 내역과 배송 정보. 아직 받지 않은 경품은 다음 순번에게 넘어가요.") }}</li>
  <li>{{ language.select("Your likes, follows, saves and notifications", "좋아요, 팔로우, 저장한 상품, 알림") }}</li>
</ul>
<h2>{{ language.select("What stays, without your name", "익명으로 남는 정보") }}</h2>
<ul>
  <li>{{ language.select("Reviews, and the title and price of completed trades", "거래 후기, 완료된 거래의 상품명과 가격") }}</li>
  <li>{{ language.select("The text of your messages, in the other member's chat", "상대방 채팅방에 있는 메시지 내용") }}</li>
  <li>{{ language.select("Raffle tickets, so that draws can still be checked", "추첨 검증에 필요한 응모권 번호") }}</li>
  <li>{{ language.select("Copies of reported content, until 90 days after the report is closed", "신고된 콘텐츠의 사본(신고 처리 후 90일까지)") }}</li>
  <li>{{ language.select("For a suspended account, a one-way code that prevents signing up again", "이용 정지 계정의 재가입을 막는 단방향 암호화 값") }}</li>
</ul>
