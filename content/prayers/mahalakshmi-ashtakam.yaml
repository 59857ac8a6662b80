category: stotram
deity: lakshmi
language: sa
title:
  hi: श्री महालक्ष्म्यष्टकम्
  roman: Shri Mahalakshmyashtakam
  en: Mahalakshmi Ashtakam
alternativeTitles: [Namastestu Mahamaye, Mahalaxmi Ashtak, Lakshmi Ashtakam, नमस्तेऽस्तु महामाये, महालक्ष्मी अष्टकम्]
author:
  hi: देवराज इन्द्र
  en: Indra
occasion:
  hi: शुक्रवार को और दीपावली की लक्ष्मी पूजा में इसका पाठ किया जाता है।
  en: Recited on Fridays and in the worship of Lakshmi at Diwali.
verses:
  - hi: |
      नमस्तेऽस्तु महामाये श्रीपीठे सुरपूजिते।
      शङ्खचक्रगदाहस्ते महालक्ष्मि नमोऽस्तु ते ॥१॥
    roman: |
      Namastestu Mahamaye shri-pithe sura-pujite
      Shankha-chakra-gada-haste Mahalakshmi namostu te
    en: >-
      I bow to you, Mahamaya, enthroned in splendour and worshipped by the gods, with conch, discus
      and mace in your hands. Mahalakshmi, I bow to you.
  - hi: |
      नमस्ते गरुडारूढे कोलासुरभयङ्करि।
      सर्वपापहरे देवि महालक्ष्मि नमोऽस्तु ते ॥२॥
    roman: |
      Namaste Garudarudhe Kolasura-bhayankari
      Sarva-papa-hare Devi Mahalakshmi namostu te
    en: >-
      I bow to you who ride on Garuda, the terror of the demon Kola, O Goddess who take away all
      sin. Mahalakshmi, I bow to you.
  - hi: |
      सर्वज्ञे सर्ववरदे सर्वदुष्टभयङ्करि।
      सर्वदुःखहरे देवि महालक्ष्मि नमोऽस्तु ते ॥३॥
    roman: |
      Sarvagye sarva-varade sarva-dushta-bhayankari
      Sarva-duhkha-hare Devi Mahalakshmi namostu te
    en: >-
      Knower of all, giver of every boon, terror of all the wicked, O Goddess who take away all
      sorrow: Mahalakshmi, I bow to you.
  - hi: |
      सिद्धिबुद्धिप्रदे देवि भुक्तिमुक्तिप्रदायिनि।
      मन्त्रपूते सदा देवि महालक्ष्मि नमोऽस्तु ते ॥४॥
    roman: |
      Siddhi-buddhi-prade Devi bhukti-mukti-pradayini
      Mantra-poote sada Devi Mahalakshmi namostu te
    en: >-
      O Goddess, giver of success and wisdom, of worldly joy and liberation, Goddess ever hallowed
      by mantras: Mahalakshmi, I bow to you.
  - hi: |
      आद्यन्तरहिते देवि आद्यशक्तिमहेश्वरि।
      योगजे योगसम्भूते महालक्ष्मि नमोऽस्तु ते ॥५॥
    roman: |
      Adyanta-rahite Devi adya-shakti-Maheshvari
      Yogaje yoga-sambhute Mahalakshmi namostu te
    en: >-
      O Goddess without beginning or end, primal power and great sovereign, born of yoga and
      revealed through yoga: Mahalakshmi, I bow to you.
  - hi: |
      स्थूलसूक्ष्ममहारौद्रे महाशक्तिमहोदरे।
      महापापहरे देवि महालक्ष्मि नमोऽस्तु ते ॥६॥
    roman: |
      Sthula-sukshma-maha-raudre maha-shakti-mahodare
      Maha-papa-hare Devi Mahalakshmi namostu te
    en: >-
      You are the gross, the subtle and the most terrible, the great power and the great womb, O
      Goddess who take away great sins. Mahalakshmi, I bow to you.
  - hi: |
      पद्मासनस्थिते देवि परब्रह्मस्वरूपिणि।
      परमेशि जगन्मातर्महालक्ष्मि नमोऽस्तु ते ॥७॥
    roman: |
      Padmasana-sthite Devi para-Brahma-svarupini
      Parameshi jagan-matar-Mahalakshmi namostu te
    en: >-
      O Goddess seated on the lotus, whose nature is the supreme Brahman, highest sovereign and
      Mother of the world: Mahalakshmi, I bow to you.
  - hi: |
      श्वेताम्बरधरे देवि नानालङ्कारभूषिते।
      जगत्स्थिते जगन्मातर्महालक्ष्मि नमोऽस्तु ते ॥८॥
    roman: |
      Shvetambara-dhare Devi nanalankara-bhushite
      Jagat-sthite jagan-matar-Mahalakshmi namostu te
    en: >-
      O Goddess robed in white and adorned with many jewels, present throughout the world and Mother
      of the world: Mahalakshmi, I bow to you.
  - heading: { hi: फलश्रुतिः, roman: Phalashrutih, en: Fruits of recitation }
    hi: |
      महालक्ष्म्यष्टकं स्तोत्रं
      यः पठेद्भक्तिमान्नरः।
      सर्वसिद्धिमवाप्नोति
      राज्यं प्राप्नोति सर्वदा ॥९॥
    roman: |
      Mahalakshmyashtakam stotram
      Yah pathed-bhaktiman-narah
      Sarva-siddhim-avapnoti
      Rajyam prapnoti sarvada
    en: >-
      Whoever recites these eight verses to Mahalakshmi with devotion gains every success and
      lasting sovereignty.
  - hi: |
      एककाले पठेन्नित्यं महापापविनाशनम्।
      द्विकालं यः पठेन्नित्यं धनधान्यसमन्वितः ॥१०॥
    roman: |
      Eka-kale pathen-nityam maha-papa-vinashanam
      Dvi-kalam yah pathen-nityam dhana-dhanya-samanvitah
    en: >-
      Recited once each day, it destroys great sins. Whoever recites it twice each day is blessed
      with wealth and grain.
  - hi: |
      त्रिकालं यः पठेन्नित्यं महाशत्रुविनाशनम्।
      महालक्ष्मीर्भवेन्नित्यं प्रसन्ना वरदा शुभा ॥११॥
    roman: |
      Tri-kalam yah pathen-nityam maha-shatru-vinashanam
      Mahalakshmir-bhaven-nityam prasanna varada shubha
    en: >-
      For one who recites it three times each day, great enemies are destroyed, and gracious
      Mahalakshmi, giver of boons, is ever pleased.
