import type { Translation } from '@/i18n/types';

export const chat: Translation<'chat'> = {
  title: '채팅',
  startChat: '채팅하기',
  listingChats: '이 상품의 채팅',
  roles: { all: '전체', buyer: '구매', seller: '판매' },
  empty: {
    title: '아직 채팅이 없어요',
    buyer: '마음에 드는 상품에서 채팅하기를 눌러 판매자와 이야기해 보세요.',
    seller: '구매자가 메시지를 보내면 여기에서 볼 수 있어요.',
    browse: '마켓 둘러보기',
  },
  partner: { suspended: '이용 정지된 회원', deleted: '탈퇴한 회원' },
  closed: {
    suspended: '이용 정지된 회원이에요. 돈이나 물건을 보내지 마세요.',
    deleted: '탈퇴한 회원이라 메시지를 보낼 수 없어요.',
  },
  listingUnavailable: '볼 수 없음',
  reservation: {
    title: '누구와 예약했나요?',
    someoneElse: '목록에 없는 사람',
    forYou: '내가 예약한 상품이에요',
    forBuyer: '이 구매자와 예약했어요',
  },
  menu: {
    viewListing: '상품 보기',
    viewProfile: '프로필 보기',
    reserve: '이 구매자와 예약하기',
    cancelReservation: '예약 취소하기',
    copy: '복사하기',
  },
  composer: { placeholder: '메시지 입력', send: '보내기', addPhotos: '사진 보내기' },
  intro: {
    title: '{{nickname}}님에게 인사해 보세요',
    message: '대화는 Twofold 안에서 나누고, 돈을 보내기 전에 상품을 꼭 확인하세요.',
    availability: '안녕하세요! 구매 가능할까요?',
    photos: '사진을 더 볼 수 있을까요?',
    meeting: '직거래 가능한가요?',
  },
  message: {
    photo: '사진',
    photoFrom: '{{nickname}}님이 보낸 사진',
    ownPhoto: '내가 보낸 사진',
    ownText: '나: {{text}}',
    hidden: '더 이상 볼 수 없는 메시지예요',
    sending: '보내는 중…',
    sent: '전송됨',
    read: '읽음',
    failed: '전송 실패',
    scrollToLatest: '최근 메시지로 이동',
  },
  events: {
    priceLowered: '가격이 {{previousPriceKrw, number}}원에서 {{priceKrw, number}}원으로 내렸어요',
    priceRaised: '가격이 {{previousPriceKrw, number}}원에서 {{priceKrw, number}}원으로 올랐어요',
    reserved: '상품이 예약됐어요',
    back_on_sale: '다시 판매 중이에요',
    sold: '상품이 판매됐어요',
    trade_completed: '거래가 완료됐어요',
    listing_deleted: '판매글이 삭제됐어요',
  },
  safety: {
    link: {
      title: '외부 링크를 조심하세요',
      message: 'Twofold는 결제 링크를 보내지 않아요.',
    },
    bank_account: {
      title: '송금 전에 꼭 확인하세요',
      message: '보낸 돈은 Twofold가 되찾아 드릴 수 없어요. 만나서 상품부터 확인하세요.',
    },
    messenger_id: {
      title: '대화는 여기에서 이어 가세요',
      message: '다른 메신저로 유도하는 것은 흔한 사기 수법이에요.',
    },
  },
};
