category: aarti
deity: krishna
language: hi
title:
  hi: आरती कुंजबिहारी की
  roman: Aarti Kunj Bihari Ki
  en: Aarti Kunj Bihari Ki
alternativeTitles: [Krishna Aarti, Kunjbihari Aarti, Janmashtami Aarti, कृष्ण आरती, श्री कृष्ण जी की आरती, कुंज बिहारी आरती]
occasion:
  hi: श्रीकृष्ण की नित्य पूजा में, विशेषकर जन्माष्टमी पर गाई जाती है।
  en: Sung in the daily worship of Krishna, and especially on Janmashtami.
verses:
  - hi: |
      आरती कुंजबिहारी की,
      श्री गिरधर कृष्ण मुरारी की॥
    roman: |
      Aarti Kunjbihari ki
      Shri Girdhar Krishna Murari ki
    en: >-
      This is the aarti of him who roams the groves, of Shri Krishna, lifter of the mountain and
      foe of Mur.
  - hi: |
      गले में बैजंती माला,
      बजावै मुरलि मधुर बाला।
      श्रवन में कुंडल झलकाला,
      नंद के आनंद नंदलाला।
      गगन सम अंग कांति काली,
      राधिका चमक रही आली,
      लतन में ठाढ़े बनमाली।
      भ्रमर सी अलक, कस्तूरी तिलक,
      चंद्र सी झलक,
      ललित छबि श्यामा प्यारी की,
      श्री गिरधर कृष्ण मुरारी की ॥१॥
      आरती कुंजबिहारी की,
      श्री गिरधर कृष्ण मुरारी की॥
    roman: |
      Gale mein baijanti mala
      Bajavai murli madhur bala
      Shravan mein kundal jhalkala
      Nand ke anand Nandlala
      Gagan sam ang kanti kaali
      Radhika chamak rahi aali
      Latan mein thaadhe Banmali
      Bhramar si alak, kasturi tilak
      Chandra si jhalak
      Lalit chhabi Shyama pyari ki
      Shri Girdhar Krishna Murari ki
      Aarti Kunjbihari ki
      Shri Girdhar Krishna Murari ki
    en: >-
      With the Vaijayanti garland at his neck, the boy plays sweetly on his flute. Rings glitter
      in his ears; he is Nand's darling and Nand's joy. His body glows dark as the sky, and
      Radhika shines beside him, my friend, as he stands garlanded among the vines. With curls
      like black bees, a mark of musk and the gleam of the moon, how graceful is the sight of
      beloved Shyama and of Shri Girdhar Krishna Murari.
  - hi: |
      कनकमय मोर-मुकुट बिलसै,
      देवता दरसन को तरसै,
      गगन सों सुमन रासि बरसै।
      बजे मुरचंग, मधुर मिरदंग,
      ग्वालिनी संग,
      अतुल रति गोपकुमारी की,
      श्री गिरधर कृष्ण मुरारी की ॥२॥
      आरती कुंजबिहारी की,
      श्री गिरधर कृष्ण मुरारी की॥
    roman: |
      Kanakmay mor-mukut bilsai
      Devta darsan ko tarsai
      Gagan son suman raasi barsai
      Baje murchang, madhur mirdang
      Gwalini sang
      Atul rati gopkumari ki
      Shri Girdhar Krishna Murari ki
      Aarti Kunjbihari ki
      Shri Girdhar Krishna Murari ki
    en: >-
      His golden peacock crown gleams, the gods long for a sight of him, and heaps of flowers
      rain from the sky. The mouth harp and the sweet mridang sound, and the milkmaids are with
      him. Matchless is the love of the cowherd's daughter and of Shri Girdhar Krishna Murari.
  - hi: |
      जहाँ ते प्रगट भई गंगा,
      सकल-मल-हारिणि श्री गंगा,
      स्मरन ते होत मोह-भंगा।
      बसी शिव सीस, जटा के बीच,
      हरै अघ कीच,
      चरन छबि श्री बनवारी की,
      श्री गिरधर कृष्ण मुरारी की ॥३॥
      आरती कुंजबिहारी की,
      श्री गिरधर कृष्ण मुरारी की॥
    roman: |
      Jahan te pragat bhayi Ganga
      Sakal-mal-harini Shri Ganga
      Smaran te hot moh-bhanga
      Basi Shiv sees, jata ke beech
      Harai agh keech
      Charan chhabi Shri Banwari ki
      Shri Girdhar Krishna Murari ki
      Aarti Kunjbihari ki
      Shri Girdhar Krishna Murari ki
    en: >-
      From his feet came the Ganga, holy Ganga who removes every stain, at whose remembrance
      delusion breaks. She dwells on Shiv's head among his matted locks and washes away the mire
      of sin. Such is the beauty of the feet of Banwari, of Shri Girdhar Krishna Murari.
  - hi: |
      चमकती उज्ज्वल तट रेनू,
      बज रही बृंदाबन बेनू,
      चहूँ दिसि गोपि ग्वाल धेनू।
      हँसत मृदु मंद, चाँदनी चंद,
      कटत भव-फंद,
      टेर सुनु दीन दुखारी की,
      श्री गिरधर कृष्ण मुरारी की ॥४॥
      आरती कुंजबिहारी की,
      श्री गिरधर कृष्ण मुरारी की॥
    roman: |
      Chamakti ujjval tat renu
      Baj rahi Brindaban benu
      Chahun disi gopi gwal dhenu
      Hansat mridu mand, chandni chand
      Katat bhav-phand
      Ter sunu deen dukhari ki
      Shri Girdhar Krishna Murari ki
      Aarti Kunjbihari ki
      Shri Girdhar Krishna Murari ki
    en: >-
      The bright sand sparkles on the riverbank and the flute sounds in Vrindavan; all around
      are milkmaids, cowherds and cows. He smiles softly, like the light of the moon, and the
      snare of worldly life is cut. Hear the cry of this poor, sorrowing soul, Shri Girdhar
      Krishna Murari.
